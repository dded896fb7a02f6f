import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { useImagePicker } from '@/hooks/media/useImagePicker';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';

import { ActionSheet } from '../ActionSheet';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ImageSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onPicked: (localPath: string) => unknown;
}

/** Keep it mounted and toggle `isVisible`: `onPicked` is called after `onClose`. */
export function ImageSourceSheet({ onPicked, ...sheetProps }: ImageSourceSheetProps): ReactNode {
  const { systemUi } = useServices();
  const { pickImage, source, isDenied, dismissDenial } = useImagePicker(onPicked);
  const [openSettings] = useAction(async () => {
    dismissDenial();
    await systemUi.openAppSettings();
  });

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('media.addPhoto')}
        actions={[
          { label: t('media.takePhoto'), icon: Camera, onPress: () => pickImage('camera') },
          {
            label: t('media.chooseFromLibrary'),
            icon: Images,
            onPress: () => pickImage('library'),
          },
        ]}
      />
      <Sheet title={t(`media.denied.${source}.title`)} isVisible={isDenied} onClose={dismissDenial}>
        <Text color="secondary">{t(`media.denied.${source}.message`)}</Text>
        <Button label={t('common.openSettings')} onPress={openSettings} />
      </Sheet>
    </>
  );
}
