import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { deviceApprovalSchema, MAX_USER_CODE_INPUT_LENGTH } from '@core/watch/pairing';

import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { useApproveWatch } from '@/hooks/watch/useWatches';
import { t } from '@/i18n';
import { FONTS } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { FormError } from '../forms/FormError';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { WatchIllustration } from './WatchIllustration';

/** Keeps all nine characters of a code visible. */
const MAX_CODE_FONT_SCALE = 1.4;

export function PairingForm(): ReactNode {
  const approveWatch = useApproveWatch();
  const form = useSchemaForm(deviceApprovalSchema, { userCode: '' });
  const [submitForm, isSubmitting] = useSubmit(form, async (approval) => {
    await approveWatch(approval);
    Keyboard.dismiss();
    form.reset();
  });

  return (
    <Card>
      <Column gap="lg">
        <Row gap="lg">
          <WatchIllustration />
          <Column gap="xs" fill>
            <Text variant="rowTitle">{t('watch.pair.instructionsTitle')}</Text>
            <Text variant="caption" color="tertiary">
              {t('watch.pair.instructions')}
            </Text>
          </Column>
        </Row>
        <TextField
          control={form.control}
          name="userCode"
          label={t('watch.pair.code')}
          hint={t('watch.pair.hint')}
          placeholder={t('watch.pair.placeholder')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_USER_CODE_INPUT_LENGTH}
          returnKeyType="done"
          onSubmitEditing={submitForm}
          maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          style={styles.code}
        />
        <FormError control={form.control} />
        <Button label={t('watch.pair.action')} isLoading={isSubmitting} onPress={submitForm} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: FONTS.number,
    fontSize: 22,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
