import { useSearchParams } from 'react-router';
import type * as z from 'zod';

/** Keeps a list's filter in the query string. A change without a `cursor` shows the first page. */
export function useUrlFilter<Filter extends { cursor: number }>(
  schema: z.ZodType<Filter>,
): [filter: Filter, updateFilter: (changes: Partial<Filter>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filter = schema.safeParse(Object.fromEntries(searchParams)).data ?? schema.parse({});

  function updateFilter(changes: Partial<Filter>): void {
    const entries = Object.entries({ ...filter, cursor: 0, ...changes })
      .filter(([, value]) => value)
      .map(([name, value]) => [name, String(value)]);
    setSearchParams(new URLSearchParams(entries), { replace: true });
  }

  return [filter, updateFilter];
}
