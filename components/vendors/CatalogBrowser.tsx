import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CompactBar, useScrollThreshold } from '@/components/ui/CompactBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { GridSkeleton } from '@/components/ui/Skeleton';
import type { VendorDetail } from '@/lib/api/generated';
import { invalidateTopics } from '@/lib/api/queryClient';
import { goBack } from '@/lib/navigation';
import { useCatalogQuery } from '@/lib/vendors/queries';

import { ProductRow } from './ProductGrid';
import { SectionChips } from './SectionChips';
import type { ProductActions } from './useProductActions';
import { COVER_HEIGHT, VendorHeader, VendorToolbar } from './VendorHeader';

type CatalogBrowserProps = { vendor: VendorDetail; actions: ProductActions; onSearch(): void };

export function CatalogBrowser({ vendor, actions, onSearch }: CatalogBrowserProps) {
  const { t } = useTranslation();
  const [listKey, setListKey] = useState(0);
  const [sectionId, setSectionId] = useState<string>();
  const query = useCatalogQuery(vendor.id, sectionId, '');
  const { isPastThreshold, handleScroll, resetThreshold } = useScrollThreshold(COVER_HEIGHT);

  function selectSectionFromBar(selectedId: string | undefined): void {
    setSectionId(selectedId);
    // A new list starts at the top.
    setListKey(listKey + 1);
    resetThreshold();
  }

  return (
    <View className="flex-1">
      <PagedList
        key={listKey}
        query={query}
        onScroll={handleScroll}
        onRefresh={() => invalidateTopics(['vendors'])}
        header={
          <>
            <VendorHeader vendor={vendor} onSearch={onSearch} />
            <SectionChips sections={vendor.sections} selectedId={sectionId} onSelect={setSectionId} />
          </>
        }
        renderItem={(row) => <ProductRow row={row} vendor={vendor} actions={actions} />}
        skeleton={<GridSkeleton />}
        empty={
          <EmptyState
            illustration="shop"
            title={t('vendors.catalog.emptyTitle')}
            message={t('vendors.catalog.emptyMessage')}
          >
            <Button title={t('common.back')} onPress={goBack} />
          </EmptyState>
        }
      />
      {isPastThreshold && (
        <CompactBar className="bg-background">
          <VendorToolbar vendor={vendor} hasTitle onSearch={onSearch} />
          <SectionChips sections={vendor.sections} selectedId={sectionId} onSelect={selectSectionFromBar} />
        </CompactBar>
      )}
    </View>
  );
}
