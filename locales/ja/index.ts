import type { Catalogue } from "../en";
import { backup } from "./backup";
import { calculator } from "./calculator";
import { common } from "./common";
import { history } from "./history";
import { purchase } from "./purchase";
import { storage } from "./storage";
import { tax } from "./tax";
import { tools } from "./tools";
import { work } from "./work";

/** Model-labelled, from the wording of desk calculators, payslips and tax guides. */
export const ja: Catalogue = {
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
