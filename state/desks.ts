import { type DeskName, loadDesk, saveDesk } from "@/data/desk";
import { deviceStorage } from "@/data/storage/asyncStorage";

import { useCalculator } from "./calculator";
import { writeNow } from "./database";
import { useOpenRow } from "./historyLog";
import { reportDeskUnsaved } from "./storageHealth";
import { useTimeCalculator } from "./timeMode";

/** Long enough for the key's frame to be drawn first, and for one write to serve a run of keys. */
const WRITE_DELAY_MS = 150;

const STORES = { calculator: useCalculator, time: useTimeCalculator };

/** The desks whose stored copy is behind. One stays here until a write of it succeeds. */
const behind = new Set<DeskName>();
let timer: ReturnType<typeof setTimeout> | undefined;

async function write(name: DeskName): Promise<boolean> {
  behind.delete(name);
  const row = name === "calculator" ? useOpenRow.getState().row : null;
  try {
    await saveDesk(deviceStorage, name, { state: STORES[name].getState(), row });
    return true;
  } catch {
    behind.add(name);
    return false;
  }
}

async function writeDesks(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  reportDeskUnsaved((await Promise.all([...behind].map(write))).includes(false));
}

/** Writes at once whatever is held only in memory, records included. */
export async function writeEverything(): Promise<void> {
  await Promise.all([writeDesks(), writeNow()]);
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
      timer ??= setTimeout(writeDesks, WRITE_DELAY_MS);
    });
  }
  // At once, so that no restart finds an edited row still open to the keypad.
  useOpenRow.subscribe(({ row }) => {
    behind.add("calculator");
    if (!row) void writeDesks();
  });
}
