import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { PALETTES, type Palette } from "./theme/palette";

function variables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--${role}`, hex]));
}

const config: Config = {
  content: ["./components/**/*.{ts,tsx}", "./screens/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require("nativewind/preset")],
  theme: {
    colors: Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`])),
    extend: {
      keyframes: { rise: { from: { transform: "translateY(100%)" } } },
      animation: { rise: "rise 180ms ease-out" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(PALETTES.dark) },
      }),
    ),
  ],
};

export default config;
