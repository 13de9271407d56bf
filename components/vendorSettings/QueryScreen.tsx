import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { QueryPlaceholder, type QueryState } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';

type QueryScreenProps<Data> = {
  title: string;
  query: QueryState<Data> & { isFetching: boolean; isFetchedAfterMount: boolean };
  children(data: Data): ReactNode;
};

/** Holds a form back until its record is loaded, so that it never starts from, and saves, an outdated cache entry. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const isRefreshingCache = query.isFetching && !query.isFetchedAfterMount;
  if (query.data !== undefined && !isRefreshingCache) return children(query.data);
  return (
    <ScrollScreen header={<Header title={title} />}>
      <QueryPlaceholder query={query} />
    </ScrollScreen>
  );
}
