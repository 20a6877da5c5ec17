export const DAY = 86_400_000;
export const NOW = Date.parse("2027-01-06T03:00:00Z");

const stamp = (id, seconds = 0) => ({
  id,
  createdAt: new Date(NOW + seconds * 1000).toISOString(),
});

export const minutes = (clock) => clock.split(":").reduce((hours, rest) => hours * 60 + +rest, 0);

export function person(id, fields = {}) {
  const wages = { wageRegular: 1000, wageWeekend: null, wageHoliday: null, transportPerDay: 0 };
  return { ...stamp(id), name: `Name ${id}`, closingDay: "end", ...wages, ...fields };
}

export function entry(date, from, to, breakMin = 0, fields = {}) {
  const [inMin, outMin] = [minutes(from), minutes(to)];
  const shift = { date, inMin, outMin, breakMin, crossesMidnight: outMin < inMin };
  return { ...stamp(`${date} ${from}`), personId: "p1", ...shift, ...fields };
}

/** `"1000 * 1.1"` as tokens. */
export function tokens(formula) {
  return formula.split(" ").map((value) => ({ type: /^-?\d/.test(value) ? "num" : "op", value }));
}

export function historyItem(n, fields = {}) {
  const formula = { mode: "calc", tokens: tokens(`${n} + 1`), result: `${n + 1}` };
  return { ...stamp(`h${n}`, n), ...formula, note: "", saved: false, ...fields };
}

export const taxLine = (id, fields = {}) => ({
  id,
  rate: 8,
  amount: 100,
  inclusive: false,
  ...fields,
});

export function userData(fields = {}) {
  const settings = { rounding: "nearest", defaultRate: 10, extraRate: null, linesInclusive: false };
  return { persons: [], entries: [], history: [], holidays: [], taxLines: [], settings, ...fields };
}

export function backupText(fields = {}) {
  return JSON.stringify({ version: 1, exportedAt: stamp("").createdAt, ...userData(fields) });
}

export const range = (count, from = 0) => Array.from({ length: count }, (_, n) => from + n);
