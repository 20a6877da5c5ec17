/** Exact fractions as `[numerator, denominator]`: an oracle that shares nothing with decimal.js. */
export function fraction(text) {
  const [whole, decimals = ""] = text.split(".");
  return [BigInt(whole + decimals), 10n ** BigInt(decimals.length)];
}

export function combine([a, b], operator, [c, d]) {
  if (operator === "+") return [a * d + c * b, b * d];
  if (operator === "-") return [a * d - c * b, b * d];
  return operator === "*" ? [a * c, b * d] : [a * d, b * c];
}

export function roundWhole([top, bottom], rounding) {
  const size = top < 0n ? -top : top;
  const bias = { down: 0n, nearest: bottom, up: 2n * bottom - 1n }[rounding];
  const whole = (2n * size + bias) / (2n * bottom);
  return top < 0n ? -whole : whole;
}

/** The fraction on a 12-digit display, or null when it overflows. */
export function onDisplay([top, bottom]) {
  const size = top < 0n ? -top : top;
  const places = 12 - String(size / bottom).length;
  if (places < 0) return null;
  const scale = 10n ** BigInt(places);
  const scaled = roundWhole([size * scale, bottom], "nearest");
  if (scaled / scale >= 10n ** 12n) return null;
  const decimals = String(scale + (scaled % scale))
    .slice(1)
    .replace(/0+$/, "");
  return `${top < 0n && scaled > 0n ? "-" : ""}${scaled / scale}${decimals && `.${decimals}`}`;
}
