import type { ReactNode } from 'react';

import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import type { QueryState } from '@/components/ui/QueryContent';
import { FormSkeleton } from '@/components/ui/Skeleton';

type QueryScreenProps<Data> = {
  title: string;
  query: QueryState<Data> & { isFetching: boolean; isFetchedAfterMount: boolean };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** Holds a form back until its record is loaded, so that it never starts from, and saves, an outdated cache entry. */
export function QueryScreen<Data>({ title, query, skeleton = <FormSkeleton />, children }: QueryScreenProps<Data>) {
  const isRefreshingCache = query.isFetching && !query.isFetchedAfterMount;
  if (query.data !== undefined && !isRefreshingCache) return children(query.data);
  return <PlaceholderScreen title={title} query={query} skeleton={skeleton} />;
}
