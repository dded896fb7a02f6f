import { useQuery } from '@tanstack/react-query';
import {
  ClipboardList,
  Dumbbell,
  Flag,
  type LucideIcon,
  MessagesSquare,
  UsersRound,
} from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { NavLink, useLocation } from 'react-router';

import type { AdminSummary } from '@core/admin/accounts';

import { fetchJson } from '../lib/api';

interface NavigationLinkProps {
  to: string;
  icon: LucideIcon;
  label: string;
  badgeCount?: number;
}

function NavigationLink({ to, icon: Icon, label, badgeCount = 0 }: NavigationLinkProps): ReactNode {
  return (
    <NavLink to={to}>
      <Icon />
      {label}
      {badgeCount > 0 && (
        <span className="badge">
          {badgeCount}
          <span className="visually-hidden"> waiting</span>
        </span>
      )}
    </NavLink>
  );
}

export function Navigation(): ReactNode {
  const { pathname } = useLocation();
  const { data: summary, refetch } = useQuery({
    queryKey: ['summary'],
    queryFn: () => fetchJson<AdminSummary>('/admin/summary'),
  });

  // Each page fetches its list on navigation, and the counts must agree with that list.
  useEffect(() => void refetch(), [pathname, refetch]);

  return (
    <nav className="navigation" aria-label="Sections">
      <NavigationLink
        to="/members"
        icon={UsersRound}
        label="Members"
        badgeCount={summary?.waitingMemberCount}
      />
      <NavigationLink to="/coaches" icon={ClipboardList} label="Coaches" />
      <NavigationLink to="/exercises" icon={Dumbbell} label="Exercises" />
      <NavigationLink to="/groups" icon={MessagesSquare} label="Groups" />
      <NavigationLink
        to="/reports"
        icon={Flag}
        label="Reports"
        badgeCount={summary?.openReportCount}
      />
    </nav>
  );
}
