import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

export function Alert({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <p role="alert" className="alert" data-tone="error">
      <CircleAlert />
      {message}
    </p>
  );
}
