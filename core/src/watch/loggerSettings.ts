import { getDisplayRange, getUnitSymbol, QUANTITIES } from '../common/quantities';
import { LOAD_POUNDS, type UnitSystem } from '../common/units';
import type { LoggerSettings } from './snapshot';

const LOAD_UNITS: Record<UnitSystem, { step: number; kgPerUnit: number }> = {
  metric: { step: 0.5, kgPerUnit: 1 },
  imperial: { step: 1, kgPerUnit: LOAD_POUNDS.metricFactor },
};
const DURATION_STEP_SEC = 5;

export function getLoggerSettings(units: UnitSystem): LoggerSettings {
  const { load, reps, setDuration, restDuration, workoutDuration } = QUANTITIES;
  return {
    loadSymbol: getUnitSymbol(load, units),
    kgPerLoadUnit: LOAD_UNITS[units].kgPerUnit,
    loadRange: { ...getDisplayRange(load, units), step: LOAD_UNITS[units].step },
    repsRange: { ...getDisplayRange(reps, units), step: 1 },
    durationRange: { ...getDisplayRange(setDuration, units), step: DURATION_STEP_SEC },
    maxSetIntervalMs: (restDuration.max + setDuration.max) * 1000,
    maxDurationMin: workoutDuration.max,
  };
}
