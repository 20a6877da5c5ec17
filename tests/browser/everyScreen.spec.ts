import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support/app";
import { orphanedTexts } from "./support/orphans";
import { LOOKS, tour } from "./support/tour";

function smallTargets(controls) {
  return controls
    .filter(
      (control) => control.offsetParent && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

// The app fixture also fails these on any request beyond the app's own files.
for (const { name, options } of LOOKS.filter((look) =>
  /en-light-320|ja-dark-320/.test(look.name),
)) {
  test.describe(() => {
    test.use({ ...options, reducedMotion: "reduce" });
    test(`every screen is accessible and makes no outside request, ${name}`, async ({ app }) => {
      test.slow();
      const faults = [];
      await tour(app, async (screen) => {
        const { violations } = await new AxeBuilder({ page: app.page }).analyze();
        const serious = violations.filter(
          ({ impact }) => impact === "serious" || impact === "critical",
        );
        faults.push(
          ...serious.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${screen}: ${id} ${html}`),
          ),
        );
        const small = await app.page
          .locator("button, input, [role=radio], [role=menuitem]")
          .evaluateAll(smallTargets);
        faults.push(...small.map((control) => `${screen}: ${control} is under 44 points`));
      });
      expect(faults).toEqual([]);
    });
  });
}

for (const { name, options } of LOOKS.filter((look) => look.name.startsWith("ja-light"))) {
  test.describe(() => {
    test.use({ ...options, reducedMotion: "reduce" });
    test(`no text wraps to a last line of one character, ${name}`, async ({ app }) => {
      test.slow();
      const orphans = [];
      await tour(app, async (screen) => {
        orphans.push(...(await orphanedTexts(app.page)).map((text) => `${screen}: ${text}`));
      });
      expect(orphans).toEqual([]);
    });
  });
}
