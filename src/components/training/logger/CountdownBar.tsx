import type { ReactNode } from 'react';

import type { DraftTimer } from '@core/training/draft/workoutDraft';

import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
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
      <Text variant="label" color="inverse" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function CountdownBar({ timer, remainingSec }: CountdownBarProps): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { setTimer } = useLoggerActions();
  const label = t(`training.timer.${timer.kind}.label`);
  const timeText = formatClock(remainingSec);
  return (
    <Row fill wrap gap="xs" justify="flex-end" style={styles.bar}>
      <Row
        accessible
        role="timer"
        aria-label={joinDetails(label, timeText)}
        gap="xs"
        align="baseline"
        style={styles.time}
      >
        <Text variant="numberMedium" color="inverse" isTabular>
          {timeText}
        </Text>
        {!isNarrowScreen && (
          <Text variant="caption" color="inverse">
            {label}
          </Text>
        )}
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
    alignContent: 'center',
    minHeight: SIZES.control,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: palette.text.primary,
  },
  time: { flexGrow: 1 },
  action: { paddingHorizontal: SPACING.xs },
}));
