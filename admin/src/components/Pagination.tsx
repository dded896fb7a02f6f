import { ChevronLeft, ChevronRight } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';

import { PAGE_SIZE } from '@core/admin/paging';

import { Button } from './Button';

interface PaginationProps {
  offset: number;
  totalCount: number;
  onChange: (offset: number) => void;
}

export function Pagination({ offset, totalCount, onChange }: PaginationProps): ReactNode {
  const endOffset = Math.min(offset + PAGE_SIZE, totalCount);

  // Removing the last row of the last page leaves `offset` past the end of the list.
  useEffect(() => {
    const lastOffset = Math.max(Math.ceil(totalCount / PAGE_SIZE) - 1, 0) * PAGE_SIZE;
    if (offset > lastOffset) onChange(lastOffset);
  }, [offset, totalCount, onChange]);

  if (totalCount <= PAGE_SIZE) return null;
  return (
    <nav className="actions" aria-label="Pages">
      <span className="caption" aria-live="polite">
        {offset + 1}–{endOffset} of {totalCount}
      </span>
      <Button
        size="small"
        icon={ChevronLeft}
        aria-label="Previous page"
        disabled={offset === 0}
        onClick={() => onChange(Math.max(offset - PAGE_SIZE, 0))}
      />
      <Button
        size="small"
        icon={ChevronRight}
        aria-label="Next page"
        disabled={endOffset === totalCount}
        onClick={() => onChange(endOffset)}
      />
    </nav>
  );
}
