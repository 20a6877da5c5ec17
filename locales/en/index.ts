import { backup } from "./backup";
import { calculator } from "./calculator";
import { common } from "./common";
import { history } from "./history";
import { purchase } from "./purchase";
import { storage } from "./storage";
import { tax } from "./tax";
import { tools } from "./tools";
import { work } from "./work";

export const en = {
  ...common,
  ...calculator,
  ...tax,
  ...history,
  ...tools,
  ...work,
  ...backup,
  ...purchase,
  ...storage,
};

/** The shape that every language fills. */
export type Catalogue = typeof en;
