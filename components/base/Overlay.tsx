import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Keyboard, View } from "react-native";
import { create } from "zustand";

import { useText } from "@/locales/TextProvider";

import { shieldLastTouch } from "./DoubleTapShield";
import { onEscape } from "./escape";
import { Tap } from "./Tap";

interface Shown {
  content: ReactElement;
  onDismiss?: () => void;
}

const useOverlay = create<{ shown: Shown | null }>(() => ({ shown: null }));

export function isOverlayShown(): boolean {
  return useOverlay.getState().shown !== null;
}

export function dismissOverlay(): void {
  const { shown } = useOverlay.getState();
  useOverlay.setState({ shown: null });
  shown?.onDismiss?.();
}

/** Shows `content` over a scrim, in the place of any other overlay. */
export function showOverlay(content: ReactElement, onDismiss?: () => void): void {
  dismissOverlay();
  Keyboard.dismiss();
  // A key can open a sheet too, and keys raise no shield of their own.
  shieldLastTouch();
  useOverlay.setState({ shown: { content, onDismiss } });
}

/**
 * Draws overlays in the app's own view, not in a native modal, which iOS refuses to present while
 * the file picker or another modal is still closing.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const t = useText();
  const shown = useOverlay((state) => state.shown);
  useEffect(() => (shown ? onEscape(dismissOverlay) : undefined), [shown]);
  const covered = { "aria-hidden": shown !== null, inert: shown !== null };
  return (
    <View className="flex-1 bg-page">
      <View collapsable={false} className="flex-1" {...covered}>
        {children}
      </View>
      {shown && (
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={dismissOverlay}
          className="absolute inset-0 items-center justify-end overflow-hidden"
        >
          <Tap
            role="button"
            aria-label={t.common.close}
            onPress={dismissOverlay}
            className="absolute inset-0 bg-scrim"
          />
          {shown.content}
        </View>
      )}
    </View>
  );
}
