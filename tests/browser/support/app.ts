import { readFile } from "node:fs/promises";

import { test as base, expect } from "@playwright/test";

import { en } from "@/locales/en";
import { ja } from "@/locales/ja";
import { serve } from "@/scripts/serve";

import { testIdsOf } from "../../support/keys";
import { NOW } from "../../support/records";
import { atRest } from "./rest";

/** The app as a user works it. Only what is on the top screen can be found. */
function driver(page, t) {
  const shown = (locator) => locator.and(page.locator(":visible:not([aria-hidden=true] *)"));
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: true });
  const app = {
    page,
    t,
    id: (testId) => shown(page.getByTestId(testId)),
    text: (text) => shown(page.getByText(text).and(page.locator(":not([role=status])"))),
    button: role("button"),
    field: role("textbox"),
    radio: role("radio"),
    tap: (name) => app.button(name).tap(),
    confirm: (name) => page.getByRole("dialog").getByRole("button", { name, exact: true }).tap(),
    back: () => app.tap(t.common.back),
    tab: (name) => app.id(`tab-${name}`).tap(),
    async menu(name) {
      await app.id("menu").tap();
      await page.getByRole("menuitem", { name: t.screens[name] }).tap();
    },
    /** Waits out the moment in which a tap on the same spot would count as a double tap. */
    steady: () => page.getByTestId("double-tap-shield").waitFor({ state: "detached" }),
    async centre(testId) {
      const { x, y, width, height } = await app.id(testId).boundingBox();
      return { x: x + width / 2, y: y + height / 2 };
    },
    async keys(script) {
      const places = {};
      await app.steady();
      for (const testId of testIdsOf(script)) {
        const { x, y } = (places[testId] ??= await app.centre(testId));
        await page.touchscreen.tap(x, y);
      }
    },
    /** Types over a line of the formula list, counted from 1. */
    async retype(position, script) {
      await app
        .id("formula-line")
        .nth(position - 1)
        .tap();
      await app.keys(script);
    },
    async safeAreas(top, bottom) {
      const cdp = await page.context().newCDPSession(page);
      await cdp.send("Emulation.setSafeAreaInsetsOverride", { insets: { top, bottom } });
      await app.restart();
    },
    async fill(texts) {
      for (const [label, text] of Object.entries(texts)) await app.field(label).fill(text);
    },
    save: (name = t.common.save) => app.tap(name),
    async download(name) {
      const [file] = await Promise.all([page.waitForEvent("download"), app.save(name)]);
      return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
    },
    async pick(contents) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        app.tap(t.backup.import),
      ]);
      await chooser.setFiles({ name: "backup.json", mimeType: "", buffer: Buffer.from(contents) });
    },
    async importBackup(contents, mode = "replace") {
      await app.tab("Settings");
      await app.pick(contents);
      await app.confirm(t.backup.modes[mode]);
      await expect(app.id("backup-outcome")).toContainText(t.backup.done[mode]);
    },
    async addPerson(name, fields = {}) {
      await app.tab("WorkRecords");
      await app.tap(t.common.add);
      await app.fill({ [t.people.name]: name, ...fields });
      await app.save();
      await app.id("person-row").filter({ hasText: name }).tap();
    },
    async started() {
      await app.id("keypad").waitFor();
      await atRest(page);
    },
    /** Starts the app afresh. It writes what is pending as it is left. */
    async restart() {
      await page.reload();
      await app.started();
    },
    /** An offer to undo lasts some seconds, which a busy machine can spend on the steps before it. */
    holdUndoOffers: () =>
      page.evaluate(() => {
        const schedule = window.setTimeout;
        window.setTimeout = (work, ms, ...rest) =>
          schedule(work, ms >= 5000 ? 600_000 : ms, ...rest);
      }),
    setDate: (ms) => page.clock.setSystemTime(ms),
  };
  return app;
}

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const site = await serve("dist");
      await provide(site);
      site.close();
    },
    { scope: "worker" },
  ],
  /** A fresh install on 6 January 2027. Any error or outside request fails the test. */
  app: async ({ page, locale, site }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("console", (line) => line.type() === "error" && faults.push(line.text()));
    page.on(
      "request",
      (request) =>
        request
          .url()
          .replace(/^blob:/, "")
          .startsWith(site.url) || faults.push(request.url()),
    );
    const app = driver(page, locale.startsWith("ja") ? ja : en);
    await app.setDate(NOW);
    await page.goto(site.url);
    await app.started();
    await provide(app);
    expect(faults).toEqual([]);
  },
});

export { expect };
