import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { VendorSort, VendorTag } from '@/lib/api/generated';
import { DEFAULT_FILTERS, HIGH_RATING, toggleTag, type VendorFilters } from '@/lib/vendors/filters';

const SORTS: VendorSort[] = ['nearest', 'fastest', 'top_rated'];

type FilterBarProps = { filters: VendorFilters; availableTags: VendorTag[]; onChange(filters: VendorFilters): void };

export function FilterBar(props: FilterBarProps) {
  const { filters, onChange } = props;
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isFastest = filters.sort === 'fastest';
  return (
    <>
      <ChipRow>
        <Chip
          icon="options-outline"
          label={t('vendors.list.filter')}
          isSelected={filters.tags.length > 0 || filters.sort === 'top_rated'}
          onPress={sheet.open}
        />
        <Chip
          label={t('vendors.sorts.fastest')}
          isSelected={isFastest}
          onPress={() => onChange({ ...filters, sort: isFastest ? DEFAULT_FILTERS.sort : 'fastest' })}
        />
        <Chip
          label={t('vendors.list.openNow')}
          isSelected={filters.isOpenOnly}
          onPress={() => onChange({ ...filters, isOpenOnly: !filters.isOpenOnly })}
        />
        <Chip
          label={t('vendors.list.minRating', { rating: HIGH_RATING })}
          isSelected={filters.isHighlyRated}
          onPress={() => onChange({ ...filters, isHighlyRated: !filters.isHighlyRated })}
        />
      </ChipRow>
      <Sheet
        title={t('vendors.list.filter')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button title={t('vendors.list.showResults')} onPress={sheet.close} />}
      >
        <FilterFields {...props} />
        <Button variant="text" title={t('vendors.list.clearFilters')} onPress={() => onChange(DEFAULT_FILTERS)} />
      </Sheet>
    </>
  );
}

function FilterFields({ filters, availableTags, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const tags = [...new Set([...availableTags, ...filters.tags])];
  return (
    <>
      <SectionTitle title={t('vendors.list.sortBy')} />
      <ChoiceChips
        layout="wrap"
        options={SORTS}
        value={filters.sort}
        getLabel={(sort) => t(`vendors.sorts.${sort}`)}
        onChange={(sort) => onChange({ ...filters, sort })}
      />
      {tags.length > 0 && <SectionTitle title={t('vendors.list.kind')} />}
      <View className="flex-row flex-wrap gap-2">
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={t(`vendors.tags.${tag}`)}
            isSelected={filters.tags.includes(tag)}
            onPress={() => onChange(toggleTag(filters, tag))}
          />
        ))}
      </View>
    </>
  );
}
