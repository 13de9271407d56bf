import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useProductActions } from '@/components/vendors/useProductActions';
import { VendorCard } from '@/components/vendors/VendorCard';
import type { SearchResults } from '@/lib/api/generated';
import { searchMarketplaceOptions } from '@/lib/api/queries';
import { openRequestForm } from '@/lib/pharmacy/requests';
import { saveCurrentSearch } from '@/lib/search/searchStore';
import { type Destination, SEARCH_CACHE_OPTIONS } from '@/lib/vendors/queries';

import { ProductResult } from './ProductResult';

const RESULT_LIMIT = 30;

export function SearchResultList({ text, destination }: { text: string; destination: Destination }) {
  const { t } = useTranslation();
  const query = useQuery({
    ...searchMarketplaceOptions({ query: { q: text, ...destination, limit: RESULT_LIMIT } }),
    ...SEARCH_CACHE_OPTIONS,
  });
  return (
    <QueryContent query={query} skeleton={<ListSkeleton pictureSize={64} />}>
      {(results) =>
        results.products.length + results.vendors.length > 0 ? (
          <>
            <Matches results={results} />
            <SectionTitle title={t('search.notListed')} />
            <RequestButtons text={text} />
          </>
        ) : (
          <EmptyState
            illustration="magnifier"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage', { text })}
          >
            <RequestButtons text={text} />
          </EmptyState>
        )
      }
    </QueryContent>
  );
}

function Matches({ results }: { results: SearchResults }) {
  const { t } = useTranslation();
  const { actions, sheets } = useProductActions();
  return (
    <>
      {results.is_approximate && <Notice icon="sparkles" message={t('search.approximate')} />}
      {results.vendors.length > 0 && <SectionTitle title={t('search.vendors')} />}
      {results.vendors.map((vendor) => (
        <VendorCard key={vendor.id} vendor={vendor} onOpen={saveCurrentSearch} />
      ))}
      {results.products.length > 0 && <SectionTitle title={t('search.products')} />}
      {results.products.map((product) => {
        const vendor = results.product_vendors.find(({ id }) => id === product.vendor_id);
        return vendor && <ProductResult key={product.id} product={product} vendor={vendor} actions={actions} />;
      })}
      {sheets}
    </>
  );
}

function RequestButtons({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        icon="bicycle"
        title={t('vendors.list.askCaptain')}
        onPress={() => router.push({ pathname: '/errand', params: { text } })}
      />
      <Button
        variant="secondary"
        icon="medkit-outline"
        title={t('search.askPharmacies')}
        onPress={() => openRequestForm({ kind: 'text', text })}
      />
    </>
  );
}
