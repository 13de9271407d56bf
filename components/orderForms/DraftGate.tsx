import type { ReactNode } from 'react';

import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { FormSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import { useAddressesQuery } from '@/lib/addresses/selectedAddress';
import { type DraftStore, useIsDraftRestored } from '@/lib/orderForms/drafts';

type DraftGateProps<Values> = { title: string; store: DraftStore<Values>; children: ReactNode };

/** Mounts an order form once its initial values are known: the draft and the saved addresses. */
export function DraftGate<Values>({ title, store, children }: DraftGateProps<Values>) {
  const isRestored = useIsDraftRestored(store);
  const addressesQuery = useAddressesQuery();
  if (isRestored && addressesQuery.data) return children;
  const skeleton = (
    <>
      <Skeleton height={96} radius={radii.card} />
      <FormSkeleton />
    </>
  );
  return <PlaceholderScreen title={title} query={addressesQuery} skeleton={skeleton} />;
}
