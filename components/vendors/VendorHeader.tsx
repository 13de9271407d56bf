import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { VendorDetail } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getIllustration } from '@/lib/vendors/illustrations';

import { AvailabilityNotice } from './AvailabilityNotice';
import { OpeningHours } from './OpeningHours';
import { PharmacyActions } from './PharmacyActions';
import { VendorFacts } from './VendorFacts';

export const COVER_HEIGHT = 164;

type VendorHeaderProps = { vendor: VendorDetail; onSearch(): void };

export function VendorToolbar({ vendor, hasTitle, onSearch }: VendorHeaderProps & { hasTitle?: boolean }) {
  const { t } = useTranslation();
  const name = useFormatter().pickName(vendor);
  return (
    <View className="flex-row items-center gap-2">
      <BackButton />
      <Text variant="section" align="center" numberOfLines={1} className="flex-1">
        {hasTitle ? name : ''}
      </Text>
      <IconButton icon="search-outline" label={t('vendors.catalog.search', { name })} onPress={onSearch} />
    </View>
  );
}

/** The cover reaches through the list's gutter to the screen edges. */
export function VendorHeader({ vendor, onSearch }: VendorHeaderProps) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View className="-mx-gutter">
        <Picture
          illustration={getIllustration(vendor, vendor.category)}
          imageId={vendor.cover_image_id}
          size={COVER_HEIGHT + insets.top}
          isFullWidth
          radius={0}
        />
        <View className="absolute inset-x-gutter" style={{ top: insets.top + 12 }}>
          <VendorToolbar vendor={vendor} onSearch={onSearch} />
        </View>
        <View className="-mt-6 rounded-t-sheet bg-background px-gutter pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text role="heading" variant="title" className="shrink">
              {pickName(vendor)}
            </Text>
            <OpeningHours vendor={vendor} />
          </View>
          <Touchable
            accessibilityHint={t('rating.reviews.title')}
            className="min-h-control flex-row items-center gap-1"
            onPress={() => router.push({ pathname: '/reviews/[vendorId]', params: { vendorId: vendor.id } })}
          >
            <View className="flex-1">
              <VendorFacts vendor={vendor} hasDistance />
            </View>
            <Text variant="caption" weight="bold" color="muted">
              {t('rating.reviews.title')}
            </Text>
            <Icon name="chevron-forward" size={16} color="muted" />
          </Touchable>
        </View>
      </View>
      <AvailabilityNotice vendor={vendor} />
      {vendor.category === 'pharmacy' && <PharmacyActions vendorId={vendor.id} />}
    </>
  );
}
