import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MealDestination } from '@core/food/meals';

import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { Card } from '../Card';
import { Icon, type LucideIcon } from '../Icon';
import { Row } from '../Layout';
import { ImageSourceSheet } from '../media/ImageSourceSheet';
import { Text } from '../Text';

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.shortcut}>
      <Icon icon={icon} color="nutrition" />
      <Text variant="captionMedium" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function AddFoodShortcuts({ destination }: { destination: MealDestination }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Row gap="sm" align="stretch">
        <Shortcut
          icon={PencilLine}
          label={t('food.add.enterManually')}
          onPress={() => router.push({ pathname: '/log-meal', params: { ...destination } })}
        />
        <Shortcut
          icon={Camera}
          label={t('food.add.addPhoto')}
          onPress={() => setIsSheetVisible(true)}
        />
        <Shortcut
          icon={Copy}
          label={t('food.add.copyDay')}
          onPress={() =>
            router.replace({ pathname: '/copy-meals', params: { date: destination.date } })
          }
        />
      </Row>
      <ImageSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPicked={(photoUrl) =>
          router.push({ pathname: '/log-meal', params: { ...destination, photoUrl } })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
