import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Logo } from '../layout/Logo';

interface AuthCardProps {
  title: string;
  description: string;
  footerLink: { to: string; label: string };
  children?: ReactNode;
}

/** The layout of the pages that need no session. */
export function AuthCard({ title, description, footerLink, children }: AuthCardProps): ReactNode {
  return (
    <main className="centered-page">
      <title>{`${title} · Sorrel Console`}</title>
      <Logo />
      <div className="card auth-card stack">
        <div aria-live="polite">
          <h1>{title}</h1>
          <p>{description}</p>
        </div>
        {children}
        <Link className="button" data-variant="ghost" data-size="small" to={footerLink.to}>
          {footerLink.label}
        </Link>
      </div>
    </main>
  );
}
