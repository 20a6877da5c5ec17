import * as fc from "fast-check";

import { loadDesk, saveDesk } from "@/data/desk";
import { leaveKeypad } from "@/rules/calculator/press";
import { startingRate } from "@/rules/calculator/snapshot";

import released from "../fixtures/desk-v1.json";
import { anyKeys, anyRounding, play, playOn } from "../support/calculator";
import { memoryStore } from "../support/memoryStore";
import { check } from "../support/property";

test("storing and restoring after any key changes no later result", async () => {
  await check(
    fc.asyncProperty(anyKeys, anyKeys, anyRounding, async (keys, later, rounding) => {
      const store = memoryStore();
      const { state, rows } = play(keys, rounding);
      await saveDesk(store, "calculator", { state, row: null });
      const restored = (await loadDesk(store, "calculator")).state;
      expect(playOn({ state: restored, rows }, later, rounding)).toEqual(
        playOn({ state: leaveKeypad(state), rows }, later, rounding),
      );
    }),
    1500,
  );
});

test("a version 1 copy opens whole", async () => {
  const store = memoryStore({ "desk/calculator": JSON.stringify(released) });
  const desk = await loadDesk(store, "calculator");
  const shown = (keys) => playOn(desk, keys).display;
  expect([shown("00 ="), shown("GT"), shown("MR"), shown("C C 100 =")]).toEqual([
    "4,880",
    "6",
    "500",
    "110",
  ]);
  expect(desk.row.id).toBe("row-1");
});

test.each([
  ["cut short", JSON.stringify(released).slice(0, -9)],
  ["of a later version", JSON.stringify({ ...released, version: 2 })],
  [
    "with a memory that is no number",
    JSON.stringify(released).replace('"memory":"500"', '"memory":"x"'),
  ],
  ["with a formula that cannot be read", JSON.stringify(released).replaceAll('"+"', '"^"')],
])("a copy %s gives no state", async (_how, text) => {
  expect(await loadDesk(memoryStore({ "desk/calculator": text }), "calculator")).toBeNull();
});

test("a read that fails twice is tried again", async () => {
  const store = memoryStore({ "desk/calculator": JSON.stringify(released) });
  let failures = 2;
  store.fails = () => failures-- > 0;
  expect((await loadDesk(store, "calculator")).state.memory).toBe("500");
});

test.each([
  ["r8 100 +", 8],
  ["r8 100", 8],
  ["r8", 10],
  ["r8 100 in", 10],
  ["r8 100 + 1 =", 10],
  ["r1 100 +", 10],
])("after %s a restart is at %i%%", (keys, rate) => {
  expect(startingRate(play(keys).state, [8, 10], 10)).toBe(rate);
});
