import type { PropsWithChildren, ReactElement } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { create } from "zustand";

/** Android's double tap waits 300 ms, and a key acts as the finger lands, a little before that. */
const SHIELD_MS = 350;

/** Wider than two taps of one thumb stray, and narrower than the way to the next key's middle. */
const SIDE = 56;

interface Place {
  left: number;
  top: number;
}

const useShield = create<{ place: Place | null }>(() => ({ place: null }));

let lastTouch: Place | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function noteTouch({ nativeEvent }: GestureResponderEvent): void {
  const touch = nativeEvent.changedTouches[0];
  if (touch) lastTouch = { left: touch.pageX - SIDE / 2, top: touch.pageY - SIDE / 2 };
}

/** On the way down to a key, which acts on the way back up. The typings lack this prop. */
const NOTING: object = { onTouchStartCapture: noteTouch };

/** For a moment, keeps a second tap off whatever the last one has brought under the finger. */
export function shieldLastTouch(): void {
  if (!lastTouch) return;
  useShield.setState({ place: lastTouch });
  lastTouch = null;
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ place: null }), SHIELD_MS);
}

/** A browser would follow the touch with a click, after the shield may have gone. */
function swallow(event: GestureResponderEvent): void {
  event.stopPropagation();
  if (event.type === "touchend" && event.cancelable) event.preventDefault();
}

function Shield(): ReactElement | null {
  const place = useShield((state) => state.place);
  return (
    place && (
      <View
        testID="double-tap-shield"
        collapsable={false}
        style={{ position: "absolute", width: SIDE, height: SIDE, ...place }}
        onTouchStart={swallow}
        onTouchEnd={swallow}
      />
    )
  );
}

/** Wraps the whole app, so that the shield lies over screens, sheets and toasts alike. */
export function DoubleTapShield({ children }: PropsWithChildren): ReactElement {
  return (
    <View collapsable={false} className="flex-1 overflow-hidden" {...NOTING}>
      {children}
      <Shield />
    </View>
  );
}
