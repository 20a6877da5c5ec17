export const DOUBLE_TAP_GAPS = [80, 200];

/** Two real touches on one spot, `gap` ms apart by the page's clock however busy the machine is. */
export async function doubleTap({ page }, target, gap) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  for (const wait of [gap, 1000]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(wait);
  }
  await page.clock.resume();
}
