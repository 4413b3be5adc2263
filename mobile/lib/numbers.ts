const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,500" is 1500 with a thousands separator and 1.5 with a decimal comma.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a non-negative number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || AMBIGUOUS_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
