import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showFormError } from '@/lib/api/formErrors';
import { type ListingGroup, listListings } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import type { ListingFilters } from '@/lib/listings/filters';
import { RENTAL_PERIODS } from '@/lib/listings/kinds';

import { OptionChips } from './OptionChips';

type FilterProps = { group: ListingGroup; filters: ListingFilters; onChange(filters: ListingFilters): void };

/** Opens the sheet with the price range and the rental period. */
export function ListingFilterChip({ group, filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isActive = Boolean(filters.period ?? filters.min_price_egp ?? filters.max_price_egp);

  function applyFilters(newFilters: ListingFilters): void {
    sheet.close();
    onChange(newFilters);
  }

  return (
    <>
      <Chip icon="options-outline" label={t('listings.browse.filter')} isSelected={isActive} onPress={sheet.open} />
      <Sheet title={t('listings.browse.filter')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <FilterForm group={group} filters={filters} onChange={applyFilters} />
      </Sheet>
    </>
  );
}

function FilterForm({ group, filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { kind, min_price_egp = '', max_price_egp = '' } = filters;
  const form = useForm({ defaultValues: { period: filters.period ?? null, min_price_egp, max_price_egp } });
  const period = useController({ control: form.control, name: 'period' }).field;
  // The server reads the typed prices, so a trial request puts its errors at the fields.
  const validation = useApiMutation({
    mutationFn: (newFilters: ListingFilters) => listListings({ query: { group, ...newFilters, limit: 1 } }),
    onSuccess: (_, newFilters) => onChange(newFilters),
    onError: (error) => showFormError(form, error),
  });
  const submitFilters = form.handleSubmit((values) =>
    validation.mutate({
      kind,
      period: values.period ?? undefined,
      min_price_egp: values.min_price_egp.trim() || undefined,
      max_price_egp: values.max_price_egp.trim() || undefined,
    }),
  );
  const priceProps = { control: form.control, keyboardType: 'decimal-pad', suffix: t('units.currency') } as const;

  return (
    <>
      {group === 'rentals' && (
        <OptionChips
          label={t('listings.form.period')}
          options={RENTAL_PERIODS}
          value={period.value}
          getLabel={(option) => t(`listings.periods.${option}`)}
          onChange={(option) => period.onChange(option === period.value ? null : option)}
        />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormField {...priceProps} name="min_price_egp" label={t('listings.browse.minPrice')} />
        </View>
        <View className="flex-1">
          <FormField {...priceProps} name="max_price_egp" label={t('listings.browse.maxPrice')} />
        </View>
      </View>
      <Button title={t('listings.browse.apply')} isLoading={validation.isPending} onPress={submitFilters} />
      <Button variant="text" title={t('listings.browse.clear')} onPress={() => onChange({ kind })} />
    </>
  );
}
