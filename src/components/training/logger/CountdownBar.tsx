import type { ReactNode } from 'react';

import type { DraftTimer } from '@core/training/draft/workoutDraft';

import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { t } from '@/i18n';
import { formatClock } from '@/lib/training/formatTraining';
import { createStyles, RADII, SIZES, SPACING } from '@/theme';

import { Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable, type TouchableProps } from '../../Touchable';

const EXTENSION_SEC = 15;

interface CountdownBarProps {
  timer: DraftTimer;
  remainingSec: number;
}

function CountdownAction({
  label,
  ...touchableProps
}: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable style={useStyles().action} {...touchableProps}>
      <Text variant="label" color="inverse" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CountdownBar({ timer, remainingSec }: CountdownBarProps): ReactNode {
  const styles = useStyles();
  const { setTimer } = useLoggerActions();
  return (
    <Row fill gap="xs" style={styles.bar}>
      <Row accessible role="timer" fill wrap gap="xs" align="baseline">
        <Text variant="numberMedium" color="inverse" isTabular maxFontSizeMultiplier={1.2}>
          {formatClock(remainingSec)}
        </Text>
        <Text variant="caption" color="inverse">
          {t(`training.timer.${timer.kind}.label`)}
        </Text>
      </Row>
      <CountdownAction
        label={t('training.timer.extend', { count: EXTENSION_SEC })}
        aria-label={t('training.timer.extendLabel', { count: EXTENSION_SEC })}
        onPress={() => setTimer({ ...timer, endsAtMs: timer.endsAtMs + EXTENSION_SEC * 1000 })}
      />
      <CountdownAction
        label={t(`training.timer.${timer.kind}.stop`)}
        onPress={() => setTimer(null)}
      />
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    minHeight: SIZES.control,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: palette.text.primary,
  },
  action: { paddingHorizontal: SPACING.xs },
}));
