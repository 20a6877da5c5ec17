// Cuts the Material Icons font (Google, Apache 2.0) down to the glyphs of theme/icons.json, a
// hundredth of it. Run `npm run icons` after changing that list.
const { readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");

const subsetFont = require("subset-font");

const glyphs = require("../theme/icons.json");

const SOURCE = "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";
/** Android knows an embedded font by its file's name and iOS by its PostScript name: keep them one. */
const TARGET = path.join(__dirname, "../assets/MaterialIcons-Regular.ttf");

async function main() {
  const text = String.fromCodePoint(...Object.values(glyphs));
  const source = await readFile(require.resolve(SOURCE));
  await writeFile(TARGET, await subsetFont(source, text, { targetFormat: "sfnt" }));
}

void main();
