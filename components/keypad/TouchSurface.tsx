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
import { Dimensions, type GestureResponderEvent, Platform, View } from "react-native";

import { Fingers, type Target, type Touch } from "./fingers";
import { pageFrame } from "./host";

/** Android's back swipe starts as an ordinary touch, up to this far from either side. */
const EDGE = Platform.OS === "ios" ? 0 : 40;

/** The key at a point, given in fractions of the pad. Null when the point is outside. */
type Find = (x: number, y: number) => Target | null;

type Pads = Map<RefObject<View | null>, Find>;

const PadsContext = createContext<Pads | null>(null);

/** Makes the view that takes the returned ref a pad of the surrounding `TouchSurface`. */
export function usePad(find: Find): RefObject<View | null> {
  const pads = use(PadsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    pads?.set(ref, find);
    return () => void pads?.delete(ref);
  }, [pads, find]);
  return ref;
}

function targetAt(pads: Pads, pageX: number, pageY: number): Target | null {
  for (const [ref, find] of pads) {
    const frame = ref.current && pageFrame(ref.current);
    const target = frame && find((pageX - frame.x) / frame.width, (pageY - frame.y) / frame.height);
    if (target) return target;
  }
  return null;
}

function changedIn(event: GestureResponderEvent): (Touch & { y: number })[] {
  return Array.from(event.nativeEvent.changedTouches, (touch) => ({
    id: touch.identifier,
    x: touch.pageX,
    y: touch.pageY,
    at: touch.timestamp ?? event.timeStamp,
  }));
}

/**
 * Takes every finger on a screen and finds its key by position. Handlers on the keys cannot do
 * this: the responder system serves one finger at a time, and Android sends each later finger to
 * the view under the first.
 */
export function TouchSurface({ children }: PropsWithChildren): ReactElement {
  const [pads] = useState<Pads>(() => new Map());
  const [fingers] = useState(() => new Fingers());

  const land = (event: GestureResponderEvent): void => {
    const stillDown = Array.from(event.nativeEvent.touches, (touch) => touch.identifier);
    const { width } = Dimensions.get("window");
    for (const touch of changedIn(event)) {
      const atEdge = Math.min(touch.x, width - touch.x) < EDGE;
      fingers.land(touch, stillDown, atEdge, () => targetAt(pads, touch.x, touch.y));
    }
  };

  const lift = (event: GestureResponderEvent): void => {
    for (const touch of changedIn(event)) {
      // A browser would follow with a click, on whatever the key has opened under the finger.
      if (fingers.lift(touch) && event.cancelable) event.preventDefault();
    }
  };

  return (
    <PadsContext value={pads}>
      <View
        collapsable={false}
        className="flex-1"
        onTouchStart={land}
        onTouchMove={(event) => changedIn(event).forEach((touch) => fingers.move(touch))}
        onTouchEnd={lift}
        onTouchCancel={(event) => changedIn(event).forEach(({ id }) => fingers.cancel(id))}
      >
        {children}
      </View>
    </PadsContext>
  );
}
