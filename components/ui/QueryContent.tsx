import type { ReactNode } from 'react';

import { ErrorState, OfflineState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isPlaceholderData?: boolean;
  refetch(): Promise<unknown>;
};

/** Returns the query's data, except another key's data that an offline query cannot replace. */
export function getVisibleData<Data>({ data, isPaused, isPlaceholderData }: QueryState<Data>): Data | undefined {
  return isPaused && isPlaceholderData ? undefined : data;
}

export type QueryPlaceholderProps = { query: QueryState<unknown>; skeleton?: ReactNode };

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton = <ListSkeleton /> }: QueryPlaceholderProps) {
  if (query.isPaused) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
}

type QueryContentProps<Data> = { query: QueryState<Data>; skeleton?: ReactNode; children(data: Data): ReactNode };

/** Renders the query's data. Data that is already shown stays when a refetch fails. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  const data = getVisibleData(query);
  return data === undefined ? <QueryPlaceholder query={query} skeleton={skeleton} /> : children(data);
}
