import { readFileSync } from "node:fs";
import path from "node:path";

import material from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";

import icons from "@/theme/icons.json";

const FAMILY = "MaterialIcons-Regular";
const font = readFileSync(path.resolve(__dirname, `../../assets/${FAMILY}.ttf`));

const range = (length) => Array.from({ length }, (_, index) => index);

/** An OpenType table, found through the directory at the start of the file. */
function table(tag) {
  const entry = font.indexOf(tag);
  return font.subarray(font.readUInt32BE(entry + 8)).subarray(0, font.readUInt32BE(entry + 12));
}

/** What the font can draw: the segments of its first character map, less the closing one. */
function codePoints() {
  const map = table("cmap").subarray(table("cmap").readUInt32BE(8));
  expect(map.readUInt16BE(0)).toBe(4);
  const segments = map.readUInt16BE(6) / 2;
  return range(segments - 1).flatMap((index) => {
    const last = map.readUInt16BE(14 + 2 * index);
    const first = map.readUInt16BE(16 + 2 * (segments + index));
    return range(last - first + 1).map((step) => first + step);
  });
}

test("each listed icon has Material's code point for its name", () => {
  expect(material).toMatchObject(icons);
});

test("the font holds the listed icons and no others (npm run icons renews it)", () => {
  expect(codePoints()).toEqual([...new Set(Object.values(icons))].sort((a, b) => a - b));
});

test("the font names itself as its file is named, so both phones find it by one name", () => {
  expect(table("name").includes(Buffer.from(FAMILY, "utf16le").swap16())).toBe(true);
});
