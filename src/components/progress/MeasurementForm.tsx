import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { findLatestPoint, MEASUREMENT_QUANTITIES } from '@core/progress/measurements';
import {
  createMeasurementInputSchema,
  type Measurement,
  MEASUREMENT_FIELDS,
  type MeasurementField,
} from '@core/progress/schemas';

import { useIsWeightHidden } from '@/hooks/progress/useIsWeightHidden';
import { useUnits } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecordSelector } from '@/hooks/useRecords';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/lib/formatDate';
import { createId } from '@/lib/ids';
import { formatMeasurement } from '@/lib/progress/formatMeasurement';
import { showToast } from '@/lib/toast';
import { FONTS, SPACING, TEXT_STYLES } from '@/theme';

import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { createNextKeyProps } from '../forms/TextField';
import type { InputProps } from '../Input';
import { StackingRow } from '../StackingRow';
import { Text } from '../Text';
import { ConcealableQuantityField } from './ConcealableQuantityField';

const EMPTY_VALUES = {
  weightKg: null,
  bodyFatPct: null,
  waistCm: null,
  hipsCm: null,
  chestCm: null,
};

type FieldOptions = Partial<InputProps> & { hint?: string; fill?: boolean };

interface MeasurementFormProps {
  title: string;
  /** Appears first, and has the focus in a new entry. */
  primaryField: MeasurementField;
  measurement?: Measurement;
}

export function MeasurementForm({
  title,
  primaryField,
  measurement,
}: MeasurementFormProps): ReactNode {
  const today = useToday();
  const units = useUnits();
  const isWeightHidden = useIsWeightHidden();
  const { saveRecord, deleteWithUndo } = useRecordActions();
  const [id] = useState(() => measurement?.id ?? createId());
  const form = useSchemaForm(
    createMeasurementInputSchema(primaryField),
    measurement ?? { ...EMPTY_VALUES, date: today },
  );
  const latestPoint = useRecordSelector((records) => findLatestPoint(records, primaryField));
  const otherFields = MEASUREMENT_FIELDS.filter((field) => field !== primaryField);
  const isFieldHidden = (field: MeasurementField): boolean =>
    isWeightHidden && field === 'weightKg';

  async function saveMeasurement(
    values: Pick<Measurement, 'date' | MeasurementField>,
  ): Promise<void> {
    await saveRecord('measurements', { id, ...values });
    showToast(t('progress.measurements.saved'));
  }

  function describeLatestPoint(): string | undefined {
    if (measurement || !latestPoint || isFieldHidden(primaryField)) return undefined;
    return t('progress.measurements.lastEntry', {
      value: formatMeasurement(latestPoint.value, primaryField, units),
      date: formatRelativeDate(latestPoint.date, today),
    });
  }

  function renderField(field: MeasurementField, fieldProps: FieldOptions): ReactNode {
    return (
      <ConcealableQuantityField
        key={field}
        control={form.control}
        name={field}
        label={t(`progress.fields.${field}.label`)}
        noun={t(`progress.fields.${field}.noun`)}
        quantity={MEASUREMENT_QUANTITIES[field]}
        isConcealed={isFieldHidden(field) && Boolean(measurement?.[field])}
        {...fieldProps}
      />
    );
  }

  function renderOtherField(field: MeasurementField): ReactNode {
    const nextField = otherFields[otherFields.indexOf(field) + 1];
    return renderField(field, {
      fill: true,
      ...(nextField && createNextKeyProps(() => form.setFocus(nextField))),
    });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveMeasurement}
      destructiveAction={
        measurement && {
          label: t('progress.measurements.delete'),
          onPress: () =>
            deleteWithUndo('measurements', measurement, t('progress.measurements.deleted')),
        }
      }
    >
      {renderField(primaryField, {
        autoFocus: !measurement,
        hint: describeLatestPoint(),
        maxFontSizeMultiplier: 1.1,
        style: styles.primaryInput,
      })}
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('progress.measurements.date')}
        maxDate={today}
      />
      <Text role="heading" variant="rowTitle" style={styles.heading}>
        {t('progress.measurements.otherFields')}
      </Text>
      <StackingRow>{otherFields.slice(0, 2).map(renderOtherField)}</StackingRow>
      <StackingRow>{otherFields.slice(2).map(renderOtherField)}</StackingRow>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  primaryInput: {
    minHeight: 76,
    fontFamily: FONTS.number,
    fontSize: TEXT_STYLES.numberLarge.fontSize,
  },
  heading: { marginTop: SPACING.md },
});
