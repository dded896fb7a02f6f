import { CircleAlert, Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage(): ReactNode {
  return (
    <EmptyState
      icon={Compass}
      title="There's no page here"
      message="The address may be mistyped or out of date."
    >
      <Link className="button" data-variant="primary" to="/members">
        Go to members
      </Link>
    </EmptyState>
  );
}

export function ErrorPage(): ReactNode {
  return (
    <main className="centered-page">
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title="Something went wrong"
        message="Everything you saved is safe. Reload to carry on."
      >
        <Button variant="primary" onClick={() => location.reload()}>
          Reload
        </Button>
      </EmptyState>
    </main>
  );
}
