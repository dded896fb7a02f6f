import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';

import { SignInPage } from '../account/SignInPage';
import { Person } from '../components/Person';
import { useSession } from '../hooks/useSession';
import { Logo } from './Logo';
import { Navigation } from './Navigation';

/** Shows the sign-in page at the requested URL, so that a link still leads there afterwards. */
export function ConsoleLayout(): ReactNode {
  const session = useSession();
  if (!session) return <SignInPage />;
  return (
    <div className="console">
      <a className="button skip-link" data-variant="primary" href="#content">
        Skip to content
      </a>
      <header className="sidebar">
        <Logo />
        <Navigation />
        <NavLink
          to="/account"
          className="account-link"
          aria-label={`Account: ${session.user.name}`}
        >
          <Person person={session.user} />
          <ChevronRight />
        </NavLink>
      </header>
      <main id="content" className="page stack" tabIndex={-1}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
