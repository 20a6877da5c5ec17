import { copyFile } from "node:fs/promises";

import { test } from "./support/app";
import { LOOKS, tour } from "./support/tour";

const IN_THE_README = [
  "ja-light-390/calculator",
  "ja-light-390/formula",
  "en-dark-390/tax-totals",
  "en-light-390/summary",
];

for (const { name, options } of LOOKS) {
  test.describe(() => {
    test.use(options);
    test(`pictures of every screen, ${name}`, async ({ app }) => {
      test.slow();
      await app.safeAreas(...(options.viewport.width < 390 ? [20, 0] : [47, 34]));
      await app.page.evaluate(() => localStorage.clear());
      await app.restart();
      await tour(app, async (screen) => {
        const path = `.scratch/screens/${name}/${screen}.png`;
        await app.page.screenshot({ path });
        if (IN_THE_README.includes(`${name}/${screen}`))
          await copyFile(path, `docs/images/${screen}.png`);
      });
    });
  });
}
