const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const subsetFont = require("subset-font");

const glyphs = require("../theme/icons.json");

const FONT = "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";

/** Has Metro bundle only the glyphs of theme/icons.json: a hundredth of the font. */
async function withIconSubset(config) {
  const source = require.resolve(FONT);
  // Beside the font, where Metro already looks for assets.
  const subset = path.join(path.dirname(source), "subset", "icons.ttf");
  const text = String.fromCodePoint(...Object.values(glyphs));
  mkdirSync(path.dirname(subset), { recursive: true });
  writeFileSync(subset, await subsetFont(readFileSync(source), text, { targetFormat: "sfnt" }));
  const resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === FONT ? subset : name, platform);
  return { ...config, resolver: { ...config.resolver, resolveRequest } };
}

module.exports = { withIconSubset };
