import { PALETTES } from "@/theme/palette";

import { launch } from "./support/launch";

test("acceptance checks 1 to 3", async () => {
  const app = await launch();
  for (const [keys, shown] of [
    ["1 + 2 * 3 =", "9"],
    ["1000 in", "1,100"],
    ["in", "100"],
    ["AC 100 + 50 = = =", "250"],
    ["GT", "600"],
  ]) {
    await app.keys(keys);
    expect(app.text("display-value")).toBe(shown);
  }
});

test("VoiceOver, TalkBack and a keyboard press a key, and a touch's own click does not", async () => {
  const app = await launch();
  const key = (name) => app.screen.getByRole("button", { name });
  await app.fire(key("7"), "accessibilityTap");
  await app.fire(key("Double zero"), "click", { nativeEvent: {} });
  await app.fire(key("9"), "click", { nativeEvent: { pointerType: "touch" } });
  await app.fire(key("Tax-In"), "accessibilityTap");
  await app.settle();
  const spoken = app.native.AccessibilityInfo.announceForAccessibilityWithOptions;
  expect(spoken.mock.calls.map(([text]) => text)).toEqual(["Tax-In 10% 770"]);
});

test("each press gives one light haptic, by the system's own means", async () => {
  const app = await launch();
  await app.keys("1 2");
  const { impactAsync, performAndroidHapticsAsync } = jest.requireMock("expo-haptics");
  const calls = { ios: impactAsync.mock.calls, android: performAndroidHapticsAsync.mock.calls };
  const expected = { ios: [["light"], ["light"]], android: [["keyboard-tap"], ["keyboard-tap"]] };
  const os = app.native.Platform.OS;
  expect(calls).toEqual({ ios: [], android: [], [os]: expected[os] });
});

test("a press redraws no key, and does not wait for storage", async () => {
  const app = await launch();
  const props = () => app.screen.getAllByTestId(/^key-/).map((key) => key.props);
  const before = props();
  app.store.fails = (call) => call === "set";
  await app.keys("1 + 2 = in");
  expect(app.text("display-value")).toBe("3");
  expect(props().filter((after, n) => after !== before[n])).toEqual([]);
});

test("the number's menu copies, and pastes an amount or says why not", async () => {
  const app = await launch();
  await app.keys("1234.5");
  const clipboard = jest.requireMock("expo-clipboard");
  const choose = async (action) => {
    await app.fire(app.id("display-value"), "longPress");
    await app.tap(action);
  };
  clipboard.getStringAsync.mockResolvedValueOnce("1,98").mockResolvedValueOnce("¥128,000\n");
  await choose("Paste");
  expect(app.text("toast")).toContain("A comma is out of place");
  await choose("Round to the yen");
  expect(app.text("display-value")).toBe("1,235");
  await choose("Paste");
  await choose("Change sign");
  expect(app.text("display-value")).toBe("−128,000");
  expect(clipboard.setStringAsync).not.toHaveBeenCalled();
  await choose("Copy");
  expect(clipboard.setStringAsync).toHaveBeenCalledWith("-128000");
});

test("MR reads MC until another key, or leaving the screen or the app", async () => {
  const app = await launch();
  const faces = [];
  const leaveApp = () =>
    app.native.AppState.addEventListener.mock.calls.forEach(([, tell]) => tell("background"));
  await app.keys("5 M+");
  for (const next of [
    () => app.keys("1"),
    () => app.tab("History").then(() => app.tab("Calculator")),
    () => app.act(leaveApp),
  ]) {
    await app.keys("MR");
    faces.push(app.text("key-mr"));
    await next();
    faces.push(app.text("key-mr"));
  }
  expect(faces.join(" ")).toBe("MC MR MC MR MC MR");
});

test("at 320 wide and the largest font, the longest number and every label are whole", async () => {
  const app = await launch({ window: { width: 320, height: 568, fontScale: 3.571 } });
  await app.keys("0 - 999999999999 =");
  // Widths in ems of these strings in Roboto Bold, with a tenth added for wider system fonts.
  for (const [node, ems, room] of [
    [app.id("display-value"), 8.01, 272],
    [app.screen.getByText("Constant"), 4.11, 64],
    [app.screen.getByText("Tax-Out"), 3.66, 64],
  ]) {
    expect(node.props.allowFontScaling).toBe(false);
    expect(app.style(node).fontSize * ems * 1.1).toBeLessThan(room);
    expect(app.style(node).fontSize).toBeGreaterThanOrEqual(12);
  }
  const smallest = 1 - parseFloat(app.style(app.id("key-gt")).bottom) / 100;
  expect(app.style(app.id("keypad")).minHeight * smallest).toBeGreaterThanOrEqual(44);
});

test.each(["light", "dark"])(
  "the %s appearance reaches the keys and the status bar",
  async (scheme) => {
    const app = await launch({ scheme, language: "ja-JP" });
    expect(app.style(app.id("key-equals")).backgroundColor).toBe(PALETTES[scheme].accent);
    expect(app.style(app.screen.getByText("税込")).color).toBe(PALETTES[scheme].accent);
    const { barStyle } = app.screen.UNSAFE_getByType(app.native.StatusBar).props;
    expect(barStyle).toBe(scheme === "dark" ? "light-content" : "dark-content");
  },
);
