import { type ReactNode, useState } from 'react';

import { type MemberFilter, memberFilterSchema } from '@core/admin/accounts';

import { PagedQueryView } from '../components/PagedQueryView';
import { PageHeader } from '../components/PageHeader';
import { SearchField } from '../components/SearchField';
import { SegmentedControl } from '../components/SegmentedControl';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useUrlFilter } from '../hooks/useUrlFilter';
import { CoachFilter } from './CoachFilter';
import { EmptyMemberList } from './EmptyMemberList';
import { MemberTable } from './MemberTable';
import { useMembers } from './requests';

const SEARCH_DELAY_MS = 200;

const STATUS_OPTIONS: { value: MemberFilter['status']; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'waiting', label: 'Waiting' },
  { value: 'coached', label: 'Coached' },
  { value: 'suspended', label: 'Suspended' },
];

/** Omits `query`, which keeps members' names out of the browser's history. */
const urlFilterSchema = memberFilterSchema.omit({ query: true });

export function MembersPage(): ReactNode {
  const [urlFilter, updateFilter] = useUrlFilter(urlFilterSchema);
  const [searchText, setSearchText] = useState('');
  const filter = { ...urlFilter, query: useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) };
  const membersQuery = useMembers(filter);

  function changeSearchText(text: string): void {
    setSearchText(text);
    if (filter.cursor > 0) updateFilter({ cursor: 0 });
  }

  function clearFilter(): void {
    setSearchText('');
    updateFilter({ status: undefined, coachId: undefined });
  }

  return (
    <>
      <PageHeader title="Members" description="Members who are waiting for a coach come first." />
      <CoachFilter
        coachId={filter.coachId}
        onChange={(coachId) => updateFilter({ coachId, status: undefined })}
      />
      <div className="toolbar">
        <SearchField
          label="Search by name or email"
          value={searchText}
          onChange={changeSearchText}
        />
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(status) => updateFilter({ status, coachId: undefined })}
        />
      </div>
      <PagedQueryView
        query={membersQuery}
        offset={filter.cursor}
        onOffsetChange={(cursor) => updateFilter({ cursor })}
        emptyState={<EmptyMemberList filter={filter} onClearFilter={clearFilter} />}
      >
        {(members) => <MemberTable members={members} />}
      </PagedQueryView>
    </>
  );
}
