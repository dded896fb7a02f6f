import { parseQuantity } from '../common/parseQuantity';
import { convertHeightToCm } from '../common/units';

const FEET = { min: 0, max: 8, decimalCount: 0, symbol: 'ft' };
const INCHES = { min: 0, max: 99, decimalCount: 1, symbol: 'in' };

/** Returns centimetres, null if both texts are blank, and NaN if either is invalid. */
export function parseImperialHeight(feetText: string, inchesText: string): number | null {
  const feet = parseQuantity(feetText, FEET, 'imperial');
  const inches = parseQuantity(inchesText, INCHES, 'imperial');
  if (feet.error || inches.error) return NaN;
  if (feet.value === null && inches.value === null) return null;
  return convertHeightToCm({ feet: feet.value ?? 0, inches: inches.value ?? 0 });
}
