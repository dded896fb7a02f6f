import { createBrowserRouter, Navigate } from 'react-router';

import { AccountPage } from './account/AccountPage';
import { ForgotPasswordPage } from './account/ForgotPasswordPage';
import { ResetPasswordPage } from './account/ResetPasswordPage';
import { CoachesPage } from './coaches/CoachesPage';
import { ExercisesPage } from './exercises/ExercisesPage';
import { GroupsPage } from './groups/GroupsPage';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { ErrorPage, NotFoundPage } from './layout/FallbackPages';
import { MembersPage } from './members/MembersPage';
import { ReportsPage } from './reports/ReportsPage';

export const router = createBrowserRouter(
  [
    { path: 'forgot-password', Component: ForgotPasswordPage, ErrorBoundary: ErrorPage },
    { path: 'reset-password', Component: ResetPasswordPage, ErrorBoundary: ErrorPage },
    {
      Component: ConsoleLayout,
      ErrorBoundary: ErrorPage,
      children: [
        { index: true, element: <Navigate to="/members" replace /> },
        { path: 'members', Component: MembersPage },
        { path: 'coaches', Component: CoachesPage },
        { path: 'exercises', Component: ExercisesPage },
        { path: 'groups', Component: GroupsPage },
        { path: 'reports', Component: ReportsPage },
        { path: 'account', Component: AccountPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: '/console' },
);
