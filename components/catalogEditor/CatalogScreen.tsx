import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import type { StaffProduct } from '@/lib/api/generated';
import { listStaffProductsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { MAX_SHOWN_SECTION_COUNT, useSections } from '@/lib/catalogEditor/useSections';
import { useFormatter } from '@/lib/i18n/format';

import { ProductRow } from './ProductRow';
import { ScanButton } from './ScanButton';

function openProductForm(params: { productId?: string; sectionId?: string; barcode?: string }): void {
  router.push({ pathname: '/staff/catalog-product', params });
}

export function CatalogScreen() {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const vendor = useCurrentVendor();
  const isMenu = vendor.category === 'food';
  const sections = useSections().data ?? [];
  const [searchText, setSearchText] = useState('');
  const [chosenSectionId, setChosenSectionId] = useState<string>();
  const [isSoldOutOnly, setIsSoldOutOnly] = useState(false);
  const debouncedText = useDebouncedValue(searchText.trim());
  // The chosen section may have been deleted since.
  const sectionId = sections.find(({ id }) => id === chosenSectionId)?.id;
  const productsQuery = useInfiniteQuery({
    ...listStaffProductsInfiniteOptions({
      path: { vendor_id: vendor.id },
      query: { q: debouncedText, section_id: sectionId, in_stock: isSoldOutOnly ? false : undefined },
    }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
  });

  function clearFilters(): void {
    setSearchText('');
    setChosenSectionId(undefined);
    setIsSoldOutOnly(false);
  }

  function renderProduct(product: StaffProduct, index: number, products: StaffProduct[]) {
    const startsSection = product.section_id !== products[index - 1]?.section_id;
    const section = startsSection && sections.find(({ id }) => id === product.section_id);
    return (
      <View className="gap-2">
        {section && <SectionTitle title={pickName(section)} />}
        <ProductRow product={product} onPress={() => openProductForm({ productId: product.id })} />
      </View>
    );
  }

  return (
    <Screen
      header={
        <Header
          isTabRoot
          title={t(isMenu ? 'tabs.menu' : 'tabs.catalog')}
          action={<CatalogActions onAddProduct={() => openProductForm({ sectionId })} />}
        />
      }
    >
      <View className="gap-3 px-gutter pb-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              placeholder={t(isMenu ? 'catalogEditor.searchMenu' : 'catalogEditor.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          {!isMenu && (
            <ScanButton
              onMatch={({ barcode, product_id: productId }) =>
                openProductForm(productId ? { productId } : { sectionId, barcode })
              }
            />
          )}
        </View>
        {sections.length > 0 && (
          <ChipRow>
            <Chip label={t('catalogEditor.all')} isSelected={!sectionId && !isSoldOutOnly} onPress={clearFilters} />
            <Chip
              label={t('catalogEditor.soldOut')}
              isSelected={isSoldOutOnly}
              onPress={() => setIsSoldOutOnly(!isSoldOutOnly)}
            />
            {sections.slice(0, MAX_SHOWN_SECTION_COUNT).map((section) => (
              <Chip
                key={section.id}
                label={pickName(section)}
                isSelected={section.id === sectionId}
                onPress={() => setChosenSectionId(section.id === sectionId ? undefined : section.id)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <PagedList
        key={`${sectionId}-${isSoldOutOnly}-${debouncedText}`}
        query={productsQuery}
        skeleton={<ListSkeleton rowCount={7} pictureSize={56} />}
        renderItem={renderProduct}
        empty={
          debouncedText || isSoldOutOnly ? <NoMatches onClear={clearFilters} /> : <NoProducts sectionId={sectionId} />
        }
      />
    </Screen>
  );
}

function CatalogActions({ onAddProduct }: { onAddProduct(): void }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function openTool(route: '/staff/catalog-sections' | '/staff/catalog-import'): void {
    sheet.close();
    router.push(route);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('catalogEditor.tools')} onPress={sheet.open} />
      <IconButton icon="add" variant="primary" label={t('catalogEditor.addProduct')} onPress={onAddProduct} />
      <Sheet title={t('catalogEditor.tools')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Row
          icon="albums"
          title={t('catalogEditor.sections.title')}
          subtitle={t('catalogEditor.sections.hint')}
          onPress={() => openTool('/staff/catalog-sections')}
        />
        <Row
          icon="document-text"
          title={t('catalogEditor.import')}
          subtitle={t('catalogEditor.importHint')}
          onPress={() => openTool('/staff/catalog-import')}
        />
      </Sheet>
    </>
  );
}

function NoMatches({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="magnifier"
      title={t('catalogEditor.noMatchTitle')}
      message={t('catalogEditor.noMatchMessage')}
    >
      <Button variant="secondary" title={t('catalogEditor.showAll')} onPress={onClear} />
    </EmptyState>
  );
}

function NoProducts({ sectionId }: { sectionId?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="basket" title={t('catalogEditor.emptyTitle')} message={t('catalogEditor.emptyMessage')}>
      <Button icon="add" title={t('catalogEditor.addFirstProduct')} onPress={() => openProductForm({ sectionId })} />
      <Button
        variant="secondary"
        title={t('catalogEditor.import')}
        onPress={() => router.push('/staff/catalog-import')}
      />
    </EmptyState>
  );
}
