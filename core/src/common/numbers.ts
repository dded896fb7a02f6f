export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Rounds down to a whole percentage, after removing floating-point error: 0.29 gives 29. */
export function floorToPercent(fraction: number): number {
  return Math.floor(roundToDecimals(fraction * 100, 6));
}
