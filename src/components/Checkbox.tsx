import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playTapHaptic } from '@/lib/haptics';
import { createStyles, RADII } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The box alone, for a row that is itself the checkbox or the radio button. */
export function CheckMark({
  isChecked,
  isRadio,
}: {
  isChecked: boolean;
  isRadio?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isRadio && styles.radio, isChecked && styles.checkedBox]}>
      {isChecked && <Icon isFixedSize icon={Check} size={17} color="inverse" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps): ReactNode {
  const styles = useStyles();

  function toggleValue(): void {
    playTapHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  target: { alignItems: 'center' },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.25,
    borderColor: palette.text.tertiary,
    borderRadius: RADII.control,
  },
  radio: { borderRadius: RADII.round },
  checkedBox: { backgroundColor: palette.text.primary, borderColor: palette.text.primary },
}));
