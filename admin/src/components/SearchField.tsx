import { Search } from 'lucide-react';
import type { ReactNode } from 'react';

import { MAX_QUERY_LENGTH } from '@core/admin/accounts';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <div className="search-field">
      <Search />
      <input
        type="search"
        className="control"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}
