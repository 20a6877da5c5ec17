import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { DoubleTapShield } from "@/components/base/DoubleTapShield";
import { KeyboardRoot } from "@/components/base/keyboard";
import { OverlayHost } from "@/components/base/Overlay";
import { ToastHost, withdrawUndo } from "@/components/base/Toast";
import { TouchSurface } from "@/components/keypad/TouchSurface";
import { usePurchaseOffer } from "@/components/purchase/usePurchaseOffer";
import { useStorageToast } from "@/components/shell/StorageNotice";
import { useUpkeep } from "@/components/shell/useUpkeep";
import { TextProvider } from "@/locales/TextProvider";
import { checkAccess } from "@/state/access";
import { useStarted } from "@/state/startup";
import { usePalette } from "@/theme/usePalette";

import { Navigator } from "./Navigator";
import { navigator, open } from "./routes";

function openTaxTotals(): void {
  open("TaxTotals");
}

function changeScreen(): void {
  checkAccess();
  withdrawUndo();
}

/** What runs beside every screen. */
function Services(): null {
  useUpkeep();
  useStorageToast();
  usePurchaseOffer(openTaxTotals);
  return null;
}

export function App(): ReactElement | null {
  const palette = usePalette();
  if (!useStarted()) return null;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardRoot>
        <TextProvider>
          <StatusBar style="auto" />
          <DoubleTapShield>
            <OverlayHost>
              <TouchSurface>
                <NavigationContainer
                  ref={navigator}
                  theme={theme}
                  documentTitle={{ enabled: false }}
                  onReady={SplashScreen.hide}
                  onStateChange={changeScreen}
                >
                  <Navigator />
                </NavigationContainer>
              </TouchSurface>
            </OverlayHost>
            <ToastHost />
          </DoubleTapShield>
          <Services />
        </TextProvider>
      </KeyboardRoot>
    </SafeAreaProvider>
  );
}
