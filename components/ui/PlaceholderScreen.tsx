import { Header } from './Header';
import { QueryPlaceholder, type QueryPlaceholderProps } from './QueryContent';
import { ScrollScreen } from './Screen';

/** A whole screen in the offline, error or loading state of a query that has no data. */
export function PlaceholderScreen({ title, ...props }: QueryPlaceholderProps & { title: string }) {
  return (
    <ScrollScreen header={<Header title={title} />}>
      <QueryPlaceholder {...props} />
    </ScrollScreen>
  );
}
