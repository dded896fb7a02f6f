import { nice, ticks } from 'd3-array';
import { utcTicks } from 'd3-time';
import dayjs from 'dayjs';

import { countDaysBetween, type DateRange, getUtcDate, type IsoDate } from '@core/common/dates';
import { clampValue, roundToDecimals } from '@core/common/numbers';
import type { SeriesPoint } from '@core/progress/trend';

import { formatDayAndMonth } from '../formatDate';
import { formatNumber } from '../formatNumber';

export const CHART_HEIGHT = 190;
const MARGINS = { top: 18, right: 8, bottom: 28 };
const LABEL_FONT_SIZE = 11;
export const MAX_LABEL_SCALE = 1.4;
const AXIS_CHARACTER_WIDTH = 7;
const AXIS_GAP = 12;
const MIN_DATE_TICK_SPACING = 48;
/** Keeps a change of a few tenths from filling the whole height. */
const MIN_VALUE_SPAN = 2;
/** The value axis ends on multiples of a round step that divides it into about this many. */
const DOMAIN_STEP_COUNT = 10;

interface AxisTick {
  position: number;
  label: string;
}

export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  dayWidth: number;
  labelFontSize: number;
  getX: (date: IsoDate) => number;
  getY: (value: number) => number;
  dateTicks: AxisTick[];
  valueTicks: AxisTick[];
}

type Interval = [start: number, end: number];

/** An empty domain maps to the middle of the range. */
function createLinearScale(
  [min, max]: Interval,
  [start, end]: Interval,
): (value: number) => number {
  return (value) => start + (end - start) * (min === max ? 0.5 : (value - min) / (max - min));
}

function getValueDomain(values: readonly number[]): Interval {
  if (values.length === 0) return [0, MIN_VALUE_SPAN];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, MIN_VALUE_SPAN - (max - min)) / 2;
  // Floating-point error would extend the axis by a whole step.
  return [roundToDecimals(Math.max(0, min - padding), 6), roundToDecimals(max + padding, 6)];
}

function formatDateTick(date: IsoDate, tickDates: readonly IsoDate[], dayCount: number): string {
  if (!tickDates.every((tickDate) => tickDate.endsWith('-01'))) return formatDayAndMonth(date);
  return dayjs(date).format(dayCount >= 365 && date.endsWith('-01-01') ? 'YYYY' : 'MMM');
}

/** Keeps every n-th date, including the first of January when it is one of `dates`. */
function limitTickDates(dates: readonly IsoDate[], maxCount: number): IsoDate[] {
  const stride = Math.ceil(dates.length / Math.max(1, maxCount));
  const anchorIndex = Math.max(
    0,
    dates.findIndex((date) => date.endsWith('-01-01')),
  );
  return dates.filter((_date, index) => (index - anchorIndex) % stride === 0);
}

/** Returns the scales and ticks that fit `range` and the non-negative `values` into `width`. */
export function createChartLayout(
  values: readonly number[],
  range: DateRange,
  width: number,
  fontScale = 1,
): ChartLayout {
  // SVG text ignores the system's font size.
  const labelScale = clampValue(fontScale, 1, MAX_LABEL_SCALE);
  const getLabelWidth = (label: string): number => label.length * AXIS_CHARACTER_WIDTH * labelScale;
  const top = MARGINS.top * labelScale;
  const bottom = CHART_HEIGHT - MARGINS.bottom;
  const valueDomain = nice(...getValueDomain(values), DOMAIN_STEP_COUNT);
  const valueScale = createLinearScale(valueDomain, [bottom, top]);
  const tickValues = ticks(...valueDomain, ticks(...valueDomain, 3).length < 3 ? 4 : 3);
  const valueTicks = tickValues.map((value) => ({
    position: valueScale(value),
    label: values.length === 0 ? '' : formatNumber(value),
  }));

  const left = Math.max(...valueTicks.map(({ label }) => getLabelWidth(label))) + AXIS_GAP;
  const right = width - MARGINS.right;
  const dayCount = countDaysBetween(range.from, range.to);
  const dateScale = createLinearScale(
    [Date.parse(range.from), Date.parse(range.to)],
    [left, right],
  );
  const getX = (date: IsoDate): number => dateScale(Date.parse(date));
  const tickTimes = utcTicks(new Date(range.from), new Date(range.to), 4);
  const tickDates = [...new Set(tickTimes.map((tick) => getUtcDate(tick.getTime())))];
  const dateTicks = limitTickDates(
    tickDates,
    Math.floor((right - left) / (MIN_DATE_TICK_SPACING * labelScale)),
  ).map((date) => {
    const label = formatDateTick(date, tickDates, dayCount);
    return { label, position: Math.min(getX(date), width - getLabelWidth(label) / 2) };
  });

  return {
    plot: { left, right, top, bottom },
    dayWidth: (right - left) / Math.max(1, dayCount),
    labelFontSize: LABEL_FONT_SIZE * labelScale,
    getX,
    getY: valueScale,
    dateTicks,
    valueTicks,
  };
}

/** Returns the point nearest to the coordinate `x` by binary search. `points` is oldest first. */
export function findNearestPoint(
  points: readonly SeriesPoint[],
  { getX }: ChartLayout,
  x: number,
): SeriesPoint | undefined {
  const getDistance = (point: SeriesPoint | undefined): number =>
    point ? Math.abs(getX(point.date) - x) : Infinity;
  let [lowIndex, highIndex] = [0, points.length - 1];
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    if (getDistance(points[index]) <= getDistance(points[index + 1])) highIndex = index;
    else lowIndex = index + 1;
  }
  return points[lowIndex];
}
