import { type DeskName, loadDesk, saveDesk } from "@/data/desk";
import { deviceStorage } from "@/data/storage/asyncStorage";

import { useCalculator } from "./calculator";
import { useOpenRow } from "./historyLog";
import { useTimeCalculator } from "./timeMode";

/** Long enough for the key's frame to be drawn first, and for one write to serve a run of keys. */
const WRITE_DELAY_MS = 150;

const STORES = { calculator: useCalculator, time: useTimeCalculator };

/** The desks whose stored copy is behind. One stays here until a write of it succeeds. */
const behind = new Set<DeskName>();
let timer: ReturnType<typeof setTimeout> | undefined;

export function writeDesksNow(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const name of [...behind]) {
    behind.delete(name);
    const row = name === "calculator" ? useOpenRow.getState().row : null;
    saveDesk(deviceStorage, name, { state: STORES[name].getState(), row }).catch(() => {
      behind.add(name);
    });
  }
}

async function restore(name: DeskName): Promise<void> {
  const desk = await loadDesk(deviceStorage, name);
  if (desk) STORES[name].setState(desk.state, true);
  if (desk?.row) useOpenRow.setState({ row: desk.row });
}

/** Puts back what the calculator and Time Mode held. An unreadable copy leaves its keypad fresh. */
export async function restoreDesks(): Promise<void> {
  await Promise.all([restore("calculator"), restore("time")]);
}

/** From now on, stores a copy shortly after each change. */
export function keepDesks(): void {
  for (const name of ["calculator", "time"] as const) {
    STORES[name].subscribe(() => {
      behind.add(name);
      timer ??= setTimeout(writeDesksNow, WRITE_DELAY_MS);
    });
  }
  // At once, so that no restart finds an edited row still open to the keypad.
  useOpenRow.subscribe(({ row }) => {
    behind.add("calculator");
    if (!row) writeDesksNow();
  });
}
