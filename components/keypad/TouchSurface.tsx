import { useNavigation } from "@react-navigation/native";
import {
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useEffect,
  useRef,
} from "react";
import { Dimensions, type GestureResponderEvent, Platform, View } from "react-native";

import { isOverlayShown } from "@/components/base/Overlay";

import { Fingers, type Target, type Touch } from "./fingers";
import { pageFrame } from "./host";

/** Android's back swipe starts as an ordinary touch, up to this far from either side. */
const EDGE = Platform.OS === "ios" ? 0 : 40;

/** The key at a point, given in fractions of the pad. Null when the point is outside. */
type Find = (x: number, y: number) => Target | null;

interface Pad {
  ref: RefObject<View | null>;
  find: Find;
  isOnTop: () => boolean;
}

const pads = new Set<Pad>();
const fingers = new Fingers();

interface PadProps {
  ref: RefObject<View | null>;
  onTouchStart: (event: GestureResponderEvent) => void;
}

/** Makes a pad of the view that takes the returned props. */
export function usePad(find: Find): PadProps {
  const navigation = useNavigation();
  const ref = useRef<View>(null);
  useEffect(() => {
    const pad: Pad = { ref, find, isOnTop: () => navigation.isFocused() && !isOverlayShown() };
    pads.add(pad);
    return () => void pads.delete(pad);
  }, [navigation, find]);
  return { ref, onTouchStart: landOnPad };
}

function targetAt(pageX: number, pageY: number): Target | null {
  for (const { ref, find, isOnTop } of pads) {
    const frame = isOnTop() && ref.current && pageFrame(ref.current);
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

function land(event: GestureResponderEvent, mayBeOnKey: boolean): void {
  const stillDown = Array.from(event.nativeEvent.touches, (touch) => touch.identifier);
  const { width } = Dimensions.get("window");
  for (const touch of changedIn(event)) {
    const atEdge = Math.min(touch.x, width - touch.x) < EDGE;
    fingers.land(touch, stillDown, atEdge, () => (mayBeOnKey ? targetAt(touch.x, touch.y) : null));
  }
}

function landOnPad(event: GestureResponderEvent): void {
  land(event, true);
}

/** A lone finger is sent to the view that it touched, so if no pad took it, it is on no key. */
function landAnywhere(event: GestureResponderEvent): void {
  land(event, event.nativeEvent.touches.length > 1);
}

function lift(event: GestureResponderEvent): void {
  for (const touch of changedIn(event)) {
    // A browser would follow with a click, on whatever the key has opened under the finger.
    if (fingers.lift(touch) && event.cancelable) event.preventDefault();
  }
}

/**
 * Wraps all screens and bars, and finds each finger's key by position. Handlers on the keys cannot
 * do this: the responder system serves one finger at a time, and Android sends each later finger
 * to the view under the first, which may be a thumb that only holds the phone.
 */
export function TouchSurface({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      collapsable={false}
      className="flex-1"
      onTouchStart={landAnywhere}
      onTouchMove={(event) => changedIn(event).forEach((touch) => fingers.move(touch))}
      onTouchEnd={lift}
      onTouchCancel={(event) => changedIn(event).forEach(({ id }) => fingers.cancel(id))}
    >
      {children}
    </View>
  );
}
