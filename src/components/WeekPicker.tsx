import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type DateRange, getIsoWeekday, type IsoDate, listDates } from '@core/common/dates';

import { t } from '@/i18n';
import { formatDateRange, formatFullDate, formatWeekday } from '@/lib/formatDate';
import { createStyles, RADII, SIZES, SPACING, type Tone, usePalette } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekPickerProps {
  week: DateRange;
  selectedDate: IsoDate | null;
  onSelect: (date: IsoDate) => void;
  /** The days that get a dot in `tone`. */
  markedDates: ReadonlySet<IsoDate>;
  tone: Tone;
  maxDate?: IsoDate;
}

/** Seven days in a row. */
export function WeekPicker({
  week,
  selectedDate,
  onSelect,
  markedDates,
  tone,
  maxDate,
}: WeekPickerProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row
      role="radiogroup"
      aria-label={formatDateRange(week)}
      gap="none"
      justify="space-between"
      style={styles.week}
    >
      {listDates(week).map((date) => {
        const isSelected = date === selectedDate;
        const dotColor = isSelected ? palette.text.inverse : palette[tone].fill;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatFullDate(date)}
            disabled={maxDate !== undefined && date > maxDate}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              variant="label"
              color={isSelected ? 'inverse' : 'secondary'}
              maxFontSizeMultiplier={1.4}
            >
              {formatWeekday(getIsoWeekday(date), 'narrow')}
            </Text>
            <Text
              variant="rowTitle"
              color={isSelected ? 'inverse' : 'primary'}
              maxFontSizeMultiplier={1.4}
            >
              {Number(date.slice(8))}
            </Text>
            <View style={[styles.dot, markedDates.has(date) && { backgroundColor: dotColor }]} />
          </Touchable>
        );
      })}
    </Row>
  );
}

interface WeekStepperProps {
  week: DateRange;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (weekOffset: 1 | -1) => void;
}

/** The week's dates between a previous and a next button. */
export function WeekStepper({
  week,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: WeekStepperProps): ReactNode {
  return (
    <Row justify="space-between" style={useStyles().stepper}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('common.previousWeek')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text variant="label" color="secondary">
        {formatDateRange(week)}
      </Text>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('common.nextWeek')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  // Seven 44 pt targets are wider than the content of a 320 pt screen.
  week: { alignSelf: 'center', width: '100%', minWidth: 7 * SIZES.touchTarget },
  day: { alignItems: 'center', gap: 2, paddingVertical: 7, borderRadius: RADII.card },
  selectedDay: { backgroundColor: palette.text.primary },
  dot: { width: 5, height: 5, borderRadius: RADII.round },
  stepper: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
}));
