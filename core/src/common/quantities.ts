import { roundToDecimals } from './numbers';
import {
  BODY_WEIGHT_POUNDS,
  type ImperialUnit,
  INCHES,
  LOAD_POUNDS,
  type UnitSystem,
} from './units';

/** The inclusive limits and the unit of a number, shared by schemas, form fields and formatters. */
export interface Quantity {
  min: number;
  max: number;
  /** Decimals displayed in metric units. Zero makes the quantity an integer. */
  decimalCount: number;
  symbol?: string;
  imperialUnit?: ImperialUnit;
}

export const QUANTITIES = {
  bodyWeight: {
    min: 25,
    max: 300,
    decimalCount: 1,
    symbol: 'kg',
    imperialUnit: BODY_WEIGHT_POUNDS,
  },
  bodyFat: { min: 3, max: 70, decimalCount: 1, symbol: '%' },
  circumference: { min: 20, max: 250, decimalCount: 1, symbol: 'cm', imperialUnit: INCHES },
  height: { min: 100, max: 250, decimalCount: 1, symbol: 'cm' },
  load: { min: 0, max: 500, decimalCount: 2, symbol: 'kg', imperialUnit: LOAD_POUNDS },
  reps: { min: 0, max: 100, decimalCount: 0 },
  setCount: { min: 1, max: 20, decimalCount: 0 },
  setDuration: { min: 1, max: 3600, decimalCount: 0, symbol: 's' },
  restDuration: { min: 0, max: 900, decimalCount: 0, symbol: 's' },
  workoutDuration: { min: 0, max: 1440, decimalCount: 0, symbol: 'min' },
  rpe: { min: 1, max: 10, decimalCount: 0 },
  planWeeks: { min: 1, max: 52, decimalCount: 0 },
  mealEnergy: { min: 0, max: 5000, decimalCount: 0, symbol: 'kcal' },
  dailyEnergy: { min: 800, max: 10_000, decimalCount: 0, symbol: 'kcal' },
  macronutrient: { min: 0, max: 1000, decimalCount: 1, symbol: 'g' },
  steps: { min: 0, max: 200_000, decimalCount: 0 },
  sleepDuration: { min: 0, max: 1440, decimalCount: 0, symbol: 'min' },
  weeklyWorkoutCount: { min: 0, max: 21, decimalCount: 0 },
  customGoalValue: { min: 0, max: 1_000_000, decimalCount: 2 },
} as const satisfies Record<string, Quantity>;

function getImperialUnit(quantity: Quantity, units: UnitSystem): ImperialUnit | undefined {
  return units === 'imperial' ? quantity.imperialUnit : undefined;
}

export function getUnitSymbol(quantity: Quantity, units: UnitSystem): string {
  return getImperialUnit(quantity, units)?.symbol ?? quantity.symbol ?? '';
}

export function toDisplayValue(storedValue: number, quantity: Quantity, units: UnitSystem): number {
  const imperialUnit = getImperialUnit(quantity, units);
  return (
    imperialUnit?.fromMetric(storedValue) ?? roundToDecimals(storedValue, quantity.decimalCount)
  );
}

export function toStoredValue(displayValue: number, quantity: Quantity, units: UnitSystem): number {
  return getImperialUnit(quantity, units)?.toMetric(displayValue) ?? displayValue;
}

/** Returns the limits in `units`, rounded inward so that both bounds are valid input. */
export function getDisplayRange(
  quantity: Quantity,
  units: UnitSystem,
): { min: number; max: number } {
  const imperialUnit = getImperialUnit(quantity, units);
  if (!imperialUnit) return { min: quantity.min, max: quantity.max };
  return {
    min: Math.ceil((quantity.min / imperialUnit.metricFactor) * 10) / 10,
    max: Math.floor((quantity.max / imperialUnit.metricFactor) * 10) / 10,
  };
}
