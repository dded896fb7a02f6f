import { roundToDecimals } from './numbers';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Converts between a displayed imperial value and the stored metric value without drift. */
export interface ImperialUnit {
  symbol: string;
  metricFactor: number;
  toMetric: (imperialValue: number) => number;
  fromMetric: (metricValue: number) => number;
}

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

function convertBodyWeightToKg(weightLb: number): number {
  const weightKg = weightLb * KG_PER_POUND;
  return Number.isInteger(weightLb) ? roundToDecimals(weightKg, 1) : weightKg;
}

function convertBodyWeightToLb(weightKg: number): number {
  const weightLb = weightKg / KG_PER_POUND;
  const wholeLb = Math.round(weightLb);
  return convertBodyWeightToKg(wholeLb) === weightKg ? wholeLb : roundToDecimals(weightLb, 1);
}

/** Rounds a scale's reading. Whole pounds are stored as if typed, so that they reach a typed goal. */
export function roundBodyWeight(weightKg: number): number {
  const weightLb = roundToDecimals(weightKg / KG_PER_POUND, 2);
  return Number.isInteger(weightLb)
    ? convertBodyWeightToKg(weightLb)
    : roundToDecimals(weightKg, 3);
}

/** Stores three decimals. Displays two if they reproduce the stored value, otherwise one. */
function createImperialUnit(symbol: string, metricFactor: number): ImperialUnit {
  const toMetric = (value: number): number => roundToDecimals(value * metricFactor, 3);
  const fromMetric = (metricValue: number): number => {
    const value = roundToDecimals(metricValue / metricFactor, 2);
    return toMetric(value) === metricValue ? value : roundToDecimals(metricValue / metricFactor, 1);
  };
  return { symbol, metricFactor, toMetric, fromMetric };
}

export const BODY_WEIGHT_POUNDS: ImperialUnit = {
  symbol: 'lb',
  metricFactor: KG_PER_POUND,
  toMetric: convertBodyWeightToKg,
  fromMetric: convertBodyWeightToLb,
};
export const LOAD_POUNDS = createImperialUnit('lb', KG_PER_POUND);
export const INCHES = createImperialUnit('in', CM_PER_INCH);

interface ImperialHeight {
  feet: number;
  inches: number;
}

export function convertHeightToCm({ feet, inches }: ImperialHeight): number {
  return INCHES.toMetric(feet * INCHES_PER_FOOT + inches);
}

export function convertHeightToImperial(heightCm: number): ImperialHeight {
  const totalInches = roundToDecimals(heightCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToDecimals(totalInches % INCHES_PER_FOOT, 1),
  };
}
