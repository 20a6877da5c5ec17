import { cpSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { serve } from "@/scripts/serve";

test("the export works from a folder below a site's root", async ({ page }, testInfo) => {
  cpSync("dist", testInfo.outputPath("tools/calculator"), { recursive: true });
  const site = await serve(testInfo.outputPath());
  const statuses = [];
  page.on("response", (response) => statuses.push(response.status()));
  await Promise.all([page.waitForResponse(/\.ttf$/), page.goto(`${site.url}tools/calculator/`)]);
  await page.getByTestId("key-7").tap();
  await expect(page.getByTestId("display-value")).toHaveText("7");
  expect(new Set(statuses)).toEqual(new Set([200]));
  site.close();
});
