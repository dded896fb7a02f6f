import type { ReactNode } from 'react';

import type { Group } from '@core/community/schemas';

import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { IllustratedCard } from '../IllustratedCard';
import { Introduction } from '../Introduction';
import { Section } from '../Section';
import { GroupRow } from './GroupRow';

function GroupSection({ title, groups }: { title: string; groups: Group[] }): ReactNode {
  if (groups.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {groups.map((group) => (
          <GroupRow key={group.id} group={group} />
        ))}
      </ListCard>
    </Section>
  );
}

export function GroupDirectory({ groups }: { groups: readonly Group[] }): ReactNode {
  const isCoach = useUser().role === 'coach';
  if (groups.length === 0) {
    return (
      <IllustratedCard
        illustration="stretch"
        title={t('community.directory.emptyTitle')}
        message={t(`community.directory.${isCoach ? 'coachEmptyMessage' : 'emptyMessage'}`)}
      />
    );
  }
  const ownGroups = groups.filter(({ isJoined, open }) => isJoined || !open);
  const otherGroups = groups.filter((group) => !ownGroups.includes(group));
  return (
    <>
      {!isCoach && ownGroups.length === 0 && (
        <Introduction
          title={t('community.directory.welcomeTitle')}
          message={t('community.directory.welcomeMessage')}
        />
      )}
      <GroupSection title={t('community.directory.ownGroups')} groups={ownGroups} />
      <GroupSection title={t('community.directory.openGroups')} groups={otherGroups} />
    </>
  );
}
