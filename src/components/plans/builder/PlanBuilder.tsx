import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlanDraft } from '@core/plans/draft';

import { usePlanBuilder } from '@/hooks/plans/usePlanBuilder';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';

import { Row } from '../../Layout';
import { NavigationHeader } from '../../NavigationHeader';
import { Screen } from '../../Screen';
import { OfflineLine } from '../../sync/ConnectionStatus';
import { Text } from '../../Text';
import { TitleInput } from '../workout/TitleInput';
import { BuilderFooter } from './BuilderFooter';
import { PlanLengthButton } from './PlanLengthButton';
import { PlanMenu } from './PlanMenu';
import { WeekChips } from './WeekChips';
import { WeekEditor } from './WeekEditor';

export function PlanBuilder({ draft }: { draft: PlanDraft }): ReactNode {
  const isLargeText = useIsLargeText();
  const builder = usePlanBuilder(draft);
  const { selection, setSelection, updateDraft } = builder;

  const headerControls = (
    <Row gap="sm">
      {builder.isDraftStored && (
        <Text variant="caption" color="tertiary" maxFontSizeMultiplier={1.3}>
          {t('plans.builder.draftSaved')}
        </Text>
      )}
      <PlanMenu key={draft.baseRevision} builder={builder} />
    </Row>
  );

  return (
    <Screen
      header={
        <>
          <NavigationHeader title={t('plans.builder.title')} trailing={headerControls} />
          <OfflineLine message={t('plans.builder.offline')} />
        </>
      }
      footer={<BuilderFooter builder={builder} />}
    >
      <Row wrap={isLargeText}>
        <Row fill={!isLargeText} style={isLargeText && styles.fullWidthTitle}>
          <TitleInput
            variant="title"
            label={t('plans.builder.name')}
            value={draft.title}
            autoFocus={draft.title === ''}
            onChangeText={(title) => updateDraft({ ...draft, title })}
          />
        </Row>
        <PlanLengthButton draft={draft} onChange={updateDraft} />
      </Row>
      <WeekChips
        weekCount={draft.weeks}
        value={selection.week}
        onChange={(week) => setSelection({ ...selection, week })}
      />
      <WeekEditor builder={builder} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fullWidthTitle: { width: '100%' } });
