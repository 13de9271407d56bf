import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CompactBar, useScrollThreshold } from '@/components/ui/CompactBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { VendorDetail } from '@/lib/api/generated';
import { goBack } from '@/lib/navigation';
import type { CatalogRow } from '@/lib/vendors/catalogRows';
import { useCatalogQuery } from '@/lib/vendors/queries';

import { ProductGridSkeleton, ProductRow } from './ProductGrid';
import type { ProductActions } from './useProductActions';
import { COVER_HEIGHT, SectionChips, VendorHeader, VendorToolbar } from './VendorHeader';

type CatalogBrowserProps = { vendor: VendorDetail; actions: ProductActions; onSearch(): void };

export function CatalogBrowser({ vendor, actions, onSearch }: CatalogBrowserProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<CatalogRow>>(null);
  const [sectionId, setSectionId] = useState<string>();
  const query = useCatalogQuery(vendor.id, sectionId, '');
  const { isPastThreshold, handleScroll } = useScrollThreshold(COVER_HEIGHT);

  function selectSection(selectedId: string | undefined): void {
    setSectionId(selectedId);
    listRef.current?.scrollToTop();
  }

  const chips = vendor.sections.length > 1 && (
    <SectionChips sections={vendor.sections} selectedId={sectionId} onSelect={selectSection} />
  );
  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        query={query}
        onScroll={handleScroll}
        header={
          <>
            <VendorHeader vendor={vendor} onSearch={onSearch} />
            {chips}
          </>
        }
        renderItem={(row) => <ProductRow row={row} vendor={vendor} actions={actions} />}
        skeleton={<ProductGridSkeleton />}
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
          {chips}
        </CompactBar>
      )}
    </View>
  );
}
