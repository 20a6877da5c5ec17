import { launch } from "./support/launch";

test.each(["Calculator", "Settings"])(
  "on %s no segment's face can be flattened, which on Android would cost it its corners",
  async (tab) => {
    const app = await launch();
    await app.tab(tab);
    const faces = app.screen.UNSAFE_root.findAll(
      (node) => node.type === "View" && node.props.role === "radiogroup",
    )
      .flatMap((group) => group.findAll((node) => node.type === "View"))
      .filter((view) => app.style(view)?.borderRadius === 10);
    expect(faces.length).toBeGreaterThan(1);
    expect(faces.filter((face) => face.props.collapsable !== false)).toHaveLength(0);
  },
);
