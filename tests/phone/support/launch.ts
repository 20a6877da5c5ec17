import { testIdsOf } from "../../support/keys";
import { memoryStore } from "../../support/memoryStore";
import { NOW } from "../../support/records";
import { fakeBilling } from "./fakeBilling";
import { registerStyles } from "./styles";

/** Where the phone would lay out the pads. Jest has no layout of its own. */
const FRAMES = {
  keypad: { x: 0, y: 300, width: 390, height: 450 },
  rate: { x: 24, y: 70, width: 112, height: 44 },
};

let quit = () => {};
let complaints = [];

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  complaints = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(" ")));
  }
});

afterEach(() => {
  quit();
  jest.clearAllTimers();
  expect(complaints).toEqual([]);
});

function textOf(node) {
  return typeof node === "string" ? node : node.children.map(textOf).join("");
}

function driver({ act, fireEvent, screen }, native) {
  let touches = 0;
  const down = new Map();
  const style = (node) => native.StyleSheet.flatten(node.props.style);
  const settle = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));
  const app = {
    screen,
    native,
    style,
    settle,
    act: (work) => act(async () => work()),
    id: (testId) => screen.getByTestId(testId),
    text: (testId) => textOf(app.id(testId)).replaceAll("\u00a0", " "),
    shows: (text) => screen.queryAllByText(text).length > 0,
    async fire(node, event, ...details) {
      await act(async () => fireEvent(node, event, ...details));
    },
    async press(node) {
      await app.fire(node, "press");
      await settle();
    },
    tap: (name, role = "button") => app.press(screen.getByRole(role, { name })),
    tab: (name) => app.press(app.id(`tab-${name}`)),
    async menu(name) {
      await app.press(app.id("menu"));
      await app.tap(name, "menuitem");
    },
    async fill(texts) {
      for (const [label, text] of Object.entries(texts))
        await app.fire(screen.getByLabelText(label), "changeText", text);
    },
    /** A touch in the middle of a key, as the phone reports it. */
    touchOn(testId, identifier = 0) {
      const onRate = testId.startsWith("rate-");
      const frame = FRAMES[onRate ? "rate" : "keypad"];
      const place = onRate
        ? { left: 0, top: 0, right: 0, bottom: 0, [testId === "rate-8" ? "right" : "left"]: 50 }
        : style(app.id(testId));
      const middle = (before, after) => (100 + parseFloat(before) - parseFloat(after)) / 200;
      const pageX = frame.x + frame.width * middle(place.left, place.right);
      const pageY = frame.y + frame.height * middle(place.top, place.bottom);
      return { identifier, pageX, pageY, timestamp: ++touches };
    },
    /** Reports fingers to a view or its test id, along with all that are down. */
    send(view, type, ...changedTouches) {
      for (const touch of changedTouches) {
        if (type === "touchEnd" || type === "touchCancel") down.delete(touch.identifier);
        else down.set(touch.identifier, touch);
      }
      const nativeEvent = { changedTouches, touches: [...down.values()] };
      return app.fire(typeof view === "string" ? app.id(view) : view, type, { nativeEvent });
    },
    async keys(script) {
      for (const testId of testIdsOf(script)) {
        const touch = app.touchOn(testId);
        const key = app.id(testId);
        for (const type of ["touchStart", "touchEnd"]) {
          await app.send(key, type, touch);
        }
      }
      await settle();
    },
  };
  return app;
}

/** Starts the whole app on `store`, as a phone does. Launching again is a restart. */
export async function launch({
  store = memoryStore(),
  billing = fakeBilling(),
  language = "en-US",
  window = {},
  scheme = "light",
} = {}) {
  quit();

  const storage = {
    getItem: async (key) => (await store.get(key)) || null,
    multiGet: async ([key]) => [[key, store.values.get(key) ?? null]],
    setItem: store.set,
    removeItem: store.remove,
    getAllKeys: store.keys,
  };
  jest.doMock("@react-native-async-storage/async-storage", () => storage);
  jest.doMock("@/device/billing", () => ({ billing }));
  jest.doMock("expo-localization", () => ({ useLocales: () => [{ languageTag: language }] }));

  jest.doMock("react-native/Libraries/Utilities/Appearance", () => ({
    getColorScheme: () => scheme,
    addChangeListener: () => ({ remove() {} }),
  }));

  // After the mocks, because resetting touches Expo's lazy globals, which load modules again.
  delete globalThis.__css_interop;
  jest.resetModules();

  const native = jest.requireActual("react-native");
  const size = { width: 390, height: 844, scale: 3, fontScale: 1, ...window };
  native.Dimensions.set({ window: size, screen: size });

  native.useColorScheme.mockReturnValue(scheme);
  native.View.prototype.measure.mockImplementation(function measure(answer) {
    const { x, y, width, height } = FRAMES[this.props.testID] ?? {
      x: 0,
      y: 0,
      width: 0,
      height: 0,
    };
    answer(0, 0, width, height, x, y);
  });
  registerStyles(native.Platform.OS);

  // Loading the library sets the fake clock back to the real time.
  const now = Date.now();
  const library = jest.requireActual("@testing-library/react-native/pure");
  jest.setSystemTime(now);
  await jest.requireActual("@/state/startup").start();
  library.render(
    jest.requireActual("react").createElement(jest.requireActual("@/screens/App").App),
  );
  quit = library.cleanup;
  const app = driver(library, native);
  await app.settle();
  return { ...app, store };
}
