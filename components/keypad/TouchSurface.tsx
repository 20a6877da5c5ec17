import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from "react";
import { type GestureResponderEvent, View } from "react-native";

import { pageFrame } from "./pageFrame";

/** Lets go of a key. */
export type Release = () => void;

/** Presses the key at a point, given in fractions of the pad. Null when the point is outside. */
type Land = (x: number, y: number) => Release | null;

type Pads = Map<RefObject<View | null>, Land>;

const PadsContext = createContext<Pads | null>(null);

/** Makes the view that takes the returned ref a pad of the surrounding `TouchSurface`. */
export function usePad(land: Land): RefObject<View | null> {
  const pads = use(PadsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    pads?.set(ref, land);
    return () => void pads?.delete(ref);
  }, [pads, land]);
  return ref;
}

function landOn(pads: Pads, pageX: number, pageY: number): Release | null {
  for (const [ref, land] of pads) {
    const frame = ref.current && pageFrame(ref.current);
    const release =
      frame && land((pageX - frame.x) / frame.width, (pageY - frame.y) / frame.height);
    if (release) return release;
  }
  return null;
}

/**
 * Takes every finger on a screen and finds its key by position. Handlers on the keys cannot do
 * this: the responder system serves one finger at a time, and Android sends each later finger to
 * the view under the first.
 */
export function TouchSurface({ children }: PropsWithChildren): ReactElement {
  const [pads] = useState<Pads>(() => new Map());
  const [fingers] = useState(() => new Map<string, { at: number; release: Release | null }>());

  const land = (event: GestureResponderEvent): void => {
    for (const touch of Array.from(event.nativeEvent.changedTouches)) {
      const at = touch.timestamp ?? event.timeStamp;
      const known = fingers.get(touch.identifier);
      // Fingers that land together on two views are all reported to both.
      if (known?.at === at) continue;
      known?.release?.();
      fingers.set(touch.identifier, { at, release: landOn(pads, touch.pageX, touch.pageY) });
    }
  };

  const lift = (event: GestureResponderEvent): void => {
    for (const { identifier } of Array.from(event.nativeEvent.changedTouches)) {
      const release = fingers.get(identifier)?.release;
      // A browser would follow with a click, on whatever the key has opened under the finger.
      if (release && event.cancelable) event.preventDefault();
      release?.();
      fingers.delete(identifier);
    }
  };

  return (
    <PadsContext value={pads}>
      <View
        collapsable={false}
        className="flex-1"
        onTouchStart={land}
        onTouchEnd={lift}
        onTouchCancel={lift}
      >
        {children}
      </View>
    </PadsContext>
  );
}
