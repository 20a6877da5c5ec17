import { launch } from "./support/launch";

test("a history row is corrected and used", async () => {
  const app = await launch();
  await app.keys("1000 * 1.1 =");
  await app.tab("History");
  await app.tap(/1,000 × 1.1/);
  await app.fill({ "Number 1": "2000" });
  await app.tap("Use result");
  expect(app.text("display-value")).toBe("2,200");
});
