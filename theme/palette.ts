const light = {
  page: "#f3f4f6",
  card: "#ffffff",
  ink: "#1f2937",
  muted: "#5b6472",
  line: "#e5e7eb",
  track: "#e5e7eb",
  thumb: "#ffffff",
  accent: "#047857",
  "on-accent": "#ffffff",
  soft: "#d1fae5",
  danger: "#b91c1c",
  "danger-soft": "#fee2e2",
  selection: "#04785740",
  pressed: "#1f293733",
  scrim: "#00000073",
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  page: "#0a0a0a",
  card: "#1b1b1c",
  ink: "#f9fafb",
  muted: "#9ca3af",
  line: "#3a3a3a",
  track: "#2c2c2e",
  thumb: "#0a0a0a",
  accent: "#10b981",
  "on-accent": "#022c22",
  soft: "#0b2e24",
  danger: "#f87171",
  "danger-soft": "#3b1212",
  selection: "#10b98140",
  pressed: "#f9fafb40",
  scrim: "#000000a6",
};

/** Every colour of the app. Tailwind's colour classes are generated from these roles. */
export const PALETTES: Record<"light" | "dark", Palette> = { light, dark };
