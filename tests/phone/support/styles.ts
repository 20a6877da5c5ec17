import { execFileSync } from "node:child_process";

let compiled;

/** Gives NativeWind the app's classes, compiled for a phone as Metro compiles them. */
export function registerStyles(platform) {
  if (!compiled) {
    const args = [require.resolve("tailwindcss/lib/cli"), "--input", "theme/global.css"];
    const css = execFileSync(process.execPath, args, {
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: "pipe",
    });
    const { cssToReactNativeRuntime } = jest.requireActual(
      "react-native-css-interop/dist/css-to-rn",
    );
    const { cssToReactNativeRuntimeOptions } = jest.requireActual("nativewind/dist/metro/common");
    compiled = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  }
  jest.requireActual("react-native-css-interop/dist/runtime/components");
  jest.requireActual("react-native-css-interop/dist/runtime/native/styles").injectData(compiled);
}
