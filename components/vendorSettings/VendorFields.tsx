import { useQuery } from '@tanstack/react-query';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationField } from '@/components/addresses/LocationField';
import { NameFields } from '@/components/forms/NameFields';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { PhotoField } from '@/components/ui/PhotoField';
import { QueryContent } from '@/components/ui/QueryContent';
import { ChipsSkeleton } from '@/components/ui/Skeleton';
import { FormField } from '@/components/ui/TextField';
import type { VendorTag } from '@/lib/api/generated';
import { listTagsByCategoryOptions } from '@/lib/api/queries';
import { hasDelivery } from '@/lib/vendors/categories';
import type { VendorFormValues, VendorPhotos } from '@/lib/vendorSettings/vendorForm';

import { OpeningHoursEditor } from './OpeningHoursEditor';

export type VendorFieldsProps = { control: Control<VendorFormValues> };

export function IdentityFields({ control }: VendorFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <NameFields control={control} arabicName="name_ar" englishName="name_en" />
      <FormField
        control={control}
        name="phone"
        label={t('vendorSettings.fields.phone')}
        hint={t('vendorSettings.fields.phoneHint')}
        isRequired
        isLeftToRight
        keyboardType="phone-pad"
      />
      <TagsField control={control} />
    </>
  );
}

function TagsField({ control }: VendorFieldsProps) {
  const { t } = useTranslation();
  const tagsQuery = useQuery(listTagsByCategoryOptions());
  const category = useWatch({ control, name: 'category' });
  const { field, fieldState } = useController({ control, name: 'tags' });

  function toggleTag(tag: VendorTag): void {
    field.onChange(field.value.includes(tag) ? field.value.filter((other) => other !== tag) : [...field.value, tag]);
  }

  return (
    <FieldFrame
      label={t('vendorSettings.fields.tags')}
      hint={t('vendorSettings.fields.tagsHint')}
      error={fieldState.error?.message}
    >
      <QueryContent query={tagsQuery} skeleton={<ChipsSkeleton rowCount={2} />}>
        {(tagsByCategory) => (
          <View className="flex-row flex-wrap gap-2">
            {tagsByCategory[category]?.map((tag) => (
              <Chip
                key={tag}
                label={t(`vendors.tags.${tag}`)}
                isSelected={field.value.includes(tag)}
                onPress={() => toggleTag(tag)}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </FieldFrame>
  );
}

export function AreaFields({ control }: VendorFieldsProps) {
  const { t } = useTranslation();
  const isDelivering = hasDelivery(useWatch({ control, name: 'category' }));
  const location = useController({ control, name: 'location', rules: { required: t('fieldErrors.missing') } });
  return (
    <>
      <LocationField
        label={t('vendorSettings.fields.location')}
        value={location.field.value}
        error={location.fieldState.error?.message}
        onChange={location.field.onChange}
      />
      <FormField
        control={control}
        name="address_text"
        label={t('vendorSettings.fields.address')}
        placeholder={t('vendorSettings.fields.addressPlaceholder')}
        isRequired
      />
      <FormField
        control={control}
        name="radius_km"
        label={t(isDelivering ? 'vendorSettings.fields.deliveryRadius' : 'vendorSettings.fields.serviceRadius')}
        hint={t('vendorSettings.fields.radiusHint')}
        suffix={t('vendorSettings.fields.km')}
        isRequired
        keyboardType="decimal-pad"
      />
      {isDelivering && (
        <FormField
          control={control}
          name="preparation_minutes"
          label={t('vendorSettings.fields.preparation')}
          suffix={t('vendorSettings.fields.minutes')}
          isRequired
          keyboardType="number-pad"
        />
      )}
    </>
  );
}

export function HoursField({ control }: VendorFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'open_hours',
    rules: { required: t('vendorSettings.hours.required') },
  });
  return <OpeningHoursEditor value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function BrandPhotoFields({ logo, cover }: VendorPhotos) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <PhotoField label={t('vendorSettings.fields.logo')} hint={t('vendorSettings.fields.logoHint')} uploads={logo} />
      </View>
      <View className="flex-1">
        <PhotoField
          label={t('vendorSettings.fields.cover')}
          hint={t('vendorSettings.fields.coverHint')}
          uploads={cover}
        />
      </View>
    </View>
  );
}
