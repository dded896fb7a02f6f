import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { ActionSheet } from '../ActionSheet';
import type { SheetProps } from '../Sheet';

const REASONS = [
  { key: 'harassment', icon: HeartCrack },
  { key: 'unsafeAdvice', icon: TriangleAlert },
  { key: 'spam', icon: Megaphone },
  { key: 'explicit', icon: EyeOff },
  { key: 'other', icon: Flag },
] as const;

interface ReportSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  onReport: (reason: string) => void;
}

export function ReportSheet({ onReport, ...sheetProps }: ReportSheetProps): ReactNode {
  const actions = REASONS.map(({ key, icon }) => {
    const label = t(`community.report.reasons.${key}`);
    return { label, icon, onPress: () => onReport(label) };
  });
  return <ActionSheet title={t('community.report.title')} actions={actions} {...sheetProps} />;
}
