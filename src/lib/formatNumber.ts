import { getUnitSymbol, type Quantity, toDisplayValue } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';

const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

/** "1,194" or "87.5", in the device's locale. */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

export function appendUnit(numberText: string, symbol: string): string {
  return symbol === '' || symbol === '%' ? numberText + symbol : `${numberText} ${symbol}`;
}

/** Formats a stored metric value in `units`, without the unit: "150". */
export function formatQuantityValue(
  storedValue: number,
  quantity: Quantity,
  units: UnitSystem,
): string {
  return formatNumber(toDisplayValue(storedValue, quantity, units));
}

/** Formats a stored metric value in `units`, with the unit: "150 lb". */
export function formatQuantity(storedValue: number, quantity: Quantity, units: UnitSystem): string {
  return appendUnit(
    formatQuantityValue(storedValue, quantity, units),
    getUnitSymbol(quantity, units),
  );
}
