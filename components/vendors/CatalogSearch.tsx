import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { GridSkeleton } from '@/components/ui/Skeleton';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { VendorDetail } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { setSearchText } from '@/lib/search/searchStore';
import { useCatalogQuery } from '@/lib/vendors/queries';

import { ProductRow } from './ProductGrid';
import type { ProductActions } from './useProductActions';

type CatalogSearchProps = { vendor: VendorDetail; actions: ProductActions; onClose(): void };

export function CatalogSearch({ vendor, actions, onClose }: CatalogSearchProps) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const query = useCatalogQuery(vendor.id, undefined, useDebouncedValue(text.trim()));

  useBackHandler(onClose);

  function searchEverywhere(): void {
    setSearchText(text);
    router.dismissTo('/search');
  }

  return (
    <>
      <View className="flex-row items-center gap-2 px-gutter pb-3" style={{ paddingTop: insets.top + 12 }}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onClose} />
        <View className="flex-1">
          <SearchField
            autoFocus
            placeholder={t('vendors.catalog.search', { name: pickName(vendor) })}
            value={text}
            onChangeText={setText}
          />
        </View>
      </View>
      <PagedList
        query={query}
        renderItem={(row) => <ProductRow row={row} vendor={vendor} actions={actions} />}
        skeleton={<GridSkeleton />}
        empty={
          <EmptyState
            illustration="magnifier"
            title={t('vendors.list.noMatchTitle')}
            message={t('vendors.catalog.noMatchMessage')}
          >
            <Button title={t('vendors.catalog.searchEverywhere')} onPress={searchEverywhere} />
          </EmptyState>
        }
      />
    </>
  );
}
