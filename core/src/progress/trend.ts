import { DAY_MS, type IsoDate } from '../common/dates';
import { clampValue, sumValues } from '../common/numbers';

export interface SeriesPoint {
  date: IsoDate;
  value: number;
}

interface Sample extends SeriesPoint {
  epochDay: number;
}

/** Averages out the day-to-day variation of body weight within about a week. */
const MIN_BANDWIDTH_DAYS = 6;
/** Bounds the work and the detail of a trend, whatever the length of the series. */
const MAX_SEGMENT_COUNT = 50;

/** Evaluates a Gaussian-weighted linear regression at `epochDay`, which must be a sample's day. */
function estimateValue(
  samples: readonly Sample[],
  epochDay: number,
  bandwidthDays: number,
): number {
  const neighbors = samples
    .filter((sample) => Math.abs(sample.epochDay - epochDay) <= 3 * bandwidthDays)
    .map((sample) => {
      const offset = (sample.epochDay - epochDay) / bandwidthDays;
      return { offset, value: sample.value, weight: Math.exp(-(offset ** 2) / 2) };
    });
  const totalWeight = sumValues(neighbors.map(({ weight }) => weight));
  const calculateMean = (getTerm: (offset: number, value: number) => number): number =>
    sumValues(neighbors.map(({ offset, value, weight }) => weight * getTerm(offset, value))) /
    totalWeight;

  const meanOffset = calculateMean((offset) => offset);
  const meanValue = calculateMean((_offset, value) => value);
  const variance = calculateMean((offset) => (offset - meanOffset) ** 2);
  const covariance = calculateMean((offset, value) => (offset - meanOffset) * (value - meanValue));
  const slope = variance === 0 ? 0 : covariance / variance;
  const values = neighbors.map(({ value }) => value);
  return clampValue(meanValue - slope * meanOffset, Math.min(...values), Math.max(...values));
}

/**
 * Smooths `points`, which are oldest first with one per date. Unlike a moving average, the result
 * does not lag behind a steady change. A long series is evaluated at a subset of its dates.
 */
export function calculateTrend(points: readonly SeriesPoint[]): SeriesPoint[] {
  const samples = points.map(({ date, value }) => ({
    date,
    value,
    epochDay: Date.parse(date) / DAY_MS,
  }));
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return [];

  const stepDays = (last.epochDay - first.epochDay) / MAX_SEGMENT_COUNT;
  const bandwidthDays = Math.max(MIN_BANDWIDTH_DAYS, stepDays);
  const trend: SeriesPoint[] = [];
  let nextEpochDay = first.epochDay;
  samples.forEach(({ date, epochDay }, index) => {
    const precedesGap = (samples[index + 1]?.epochDay ?? Infinity) - epochDay > stepDays;
    if (epochDay < nextEpochDay && !precedesGap) return;
    trend.push({ date, value: estimateValue(samples, epochDay, bandwidthDays) });
    nextEpochDay = epochDay + stepDays;
  });
  return trend;
}
