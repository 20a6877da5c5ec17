import { testIdsOf } from "../support/keys";
import { launch } from "./support/launch";

function shading(app) {
  const { calls, contexts } = app.native.View.prototype.setNativeProps.mock;
  return calls.map(([{ style }], n) => `${contexts[n].props.testID} ${style.opacity}`);
}

const THUMB = { identifier: 0, pageX: 60, pageY: 800, timestamp: 0 };

/** Taps while a thumb stays on `view`, to which Android then sends every other finger. */
async function tapBesideThumb(app, view, script) {
  await app.send(view, "touchStart", THUMB);
  for (const testId of testIdsOf(script)) {
    const touch = app.touchOn(testId, 1);
    for (const type of ["touchStart", "touchEnd"]) await app.send(view, type, touch);
  }
}

test("later fingers count when they are all sent to the first finger's view, as on Android", async () => {
  const app = await launch();
  const touches = testIdsOf("1 00 + 25 r8 in").map((testId, n) => app.touchOn(testId, n % 2));
  for (const [n, touch] of touches.entries()) {
    await app.send("key-1", "touchStart", touch);
    if (n > 0) await app.send("key-1", "touchEnd", touches[n - 1]);
  }
  await app.send("key-1", "touchEnd", touches.at(-1));
  expect(app.text("display-expression")).toBe("100 + 25 → Tax-In 8%");
});

test("two fingers reported to both their views, as on iOS, count once each", async () => {
  const app = await launch();
  const both = [app.touchOn("key-1", 0), app.touchOn("key-2", 1)];
  await app.send("key-1", "touchStart", ...both);
  await app.send("key-2", "touchStart", ...both);
  expect(app.text("display-value")).toBe("12");
  expect(shading(app)).toEqual(["key-1 0.6", "key-2 0.6"]);
});

test("a finger whose lifting was never reported does not block the next press", async () => {
  const app = await launch();
  await app.send("key-5", "touchStart", app.touchOn("key-5"));
  await app.keys("5");
  expect(app.text("display-value")).toBe("55");
  expect(shading(app)).toEqual(["key-5 0.6", "key-5 1", "key-5 0.6", "key-5 1"]);
});

test("a back swipe from the edge presses nothing on Android, with or without a cancel", async () => {
  const app = await launch();
  await app.keys("12 +");
  const atEdge = () => ({ ...app.touchOn("key-ac"), pageX: 385 });
  const [cancelled, unreported, swiped] = [atEdge(), atEdge(), atEdge()];
  await app.send("key-ac", "touchStart", cancelled);
  await app.send("key-ac", "touchCancel", cancelled);
  await app.send("key-ac", "touchStart", swiped);
  await app.send("key-ac", "touchEnd", { ...swiped, pageX: 300 });
  await app.send("key-ac", "touchStart", unreported);
  await app.keys("5 =");
  expect(app.text("display-value")).toBe({ android: "17", ios: "5" }[app.native.Platform.OS]);
});

test("keys and the rate switch count while a thumb rests on the display", async () => {
  const app = await launch();
  await tapBesideThumb(app, "display-value", "1 00 + 25 r8 in");
  expect(app.text("display-expression")).toBe("100 + 25 → Tax-In 8%");
});

test("keys count while a thumb rests on the bottom bar or a screen's title", async () => {
  const app = await launch();
  await tapBesideThumb(app, "tab-Calculator", "12 + 3 =");
  expect(app.text("display-value")).toBe("15");
  await app.menu("Time Mode");
  await tapBesideThumb(app, app.screen.getByRole("heading", { name: "Time Mode" }), "845");
  expect(app.text("time-value")).toBe("8:45");
  await app.tap("Back");
  expect(app.text("display-value")).toBe("15");
});

test.each([
  ["another tab", (app) => app.tab("History"), (app) => app.tab("Calculator")],
  ["another screen", (app) => app.menu("Margin"), (app) => app.tap("Back")],
  ["a sheet", (app) => app.press(app.id("display-value")), (app) => app.tap("Cancel")],
])("a key under %s is not pressed, and works again afterwards", async (_cover, cover, uncover) => {
  const app = await launch();
  await app.keys("1");
  const [bar, five] = [app.id("tab-Calculator"), app.touchOn("key-5", 1)];
  await cover(app);
  for (const type of ["touchStart", "touchEnd"]) await app.send(bar, type, THUMB, five);
  await uncover(app);
  await app.keys("2");
  expect(app.text("display-value")).toBe("12");
});

test("in a window so short that the bar lies over the keys, a tap on it presses none", async () => {
  const app = await launch();
  await app.keys("1");
  const zero = app.touchOn("key-00");
  for (const type of ["touchStart", "touchEnd"]) await app.send("tab-Calculator", type, zero);
  expect(app.text("display-value")).toBe("1");
});
