import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { coachReportInputSchema } from '@core/community/schemas';

import { EmptyState } from '@/components/EmptyState';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Introduction } from '@/components/Introduction';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

function confirmReport(): void {
  closeScreen();
  showToast(t('community.reportCoach.done'));
}

export default function ReportCoachScreen(): ReactNode {
  const { api } = useAccount();
  // A change of coach while she types must not redirect the report or discard its text.
  const [{ coachId, coachName }] = useState(useUser());
  const form = useSchemaForm(coachReportInputSchema, { coachId, reason: '' });
  const title = t('community.reportCoach.title');
  if (!coachName) {
    return (
      <Screen header={<NavigationHeader title={title} />}>
        <EmptyState
          icon={Flag}
          tone="neutral"
          title={t('community.reportCoach.noCoachTitle')}
          message={t('community.reportCoach.noCoachMessage')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={t('community.reportCoach.send')}
      onSave={(report) => api.post('/coach-reports', report)}
      onSaved={confirmReport}
    >
      <Introduction title={t('community.reportCoach.heading')} />
      <Notice
        icon={Lock}
        tone="body"
        message={t('community.reportCoach.privacy', { name: coachName })}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('community.reportCoach.label')}
        hint={t('community.reportCoach.hint')}
        multiline
        style={styles.reason}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ reason: { minHeight: 160, maxHeight: 240 } });
