import { type ComponentProps, type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';

import { FieldFrame } from '../forms/FieldFrame';
import { QuantityField } from '../forms/QuantityField';
import { useInputStyles } from '../Input';
import { Row } from '../Layout';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

type QuantityFieldProps<Values extends FieldValues> = ComponentProps<typeof QuantityField<Values>>;

function ConcealedValue<Values extends FieldValues>({
  control,
  name,
  label,
  fill,
  onCleared,
}: QuantityFieldProps<Values> & { onCleared: () => void }): ReactNode {
  const inputStyles = useInputStyles();
  const { field, fieldState } = useController({ control, name });

  function clearValue(): void {
    field.onChange(null);
    onCleared();
  }

  return (
    <FieldFrame label={label} fill={fill} error={fieldState.error?.message}>
      <Row wrap justify="space-between" style={[inputStyles.box, styles.box]}>
        <Text color="tertiary">{t('progress.hiddenWeight.value')}</Text>
        <TextLink
          isSmall
          label={t('progress.hiddenWeight.replace')}
          aria-label={t('progress.hiddenWeight.replaceField', { label })}
          onPress={clearValue}
        />
      </Row>
    </FieldFrame>
  );
}

/** With `isConcealed`, keeps the prefilled value out of sight until the user replaces it. */
export function ConcealableQuantityField<Values extends FieldValues>({
  isConcealed,
  ...fieldProps
}: QuantityFieldProps<Values> & { isConcealed: boolean }): ReactNode {
  const [isCleared, setIsCleared] = useState(false);
  if (isConcealed && !isCleared)
    return <ConcealedValue {...fieldProps} onCleared={() => setIsCleared(true)} />;
  return <QuantityField {...fieldProps} autoFocus={isCleared || fieldProps.autoFocus} />;
}

const styles = StyleSheet.create({ box: { alignContent: 'center', gap: 0 } });
