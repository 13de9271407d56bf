import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import type { VendorOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';
import { getIllustration } from '@/lib/vendors/illustrations';

import { OpenBadge } from './OpenBadge';
import { VendorFacts } from './VendorFacts';

export const VENDOR_PICTURE_SIZE = 84;
const NARROW_PICTURE_SIZE = 56;
const NARROW_SCREEN_WIDTH = 360;

export function VendorCard({ vendor, onOpen }: { vendor: VendorOut; onOpen?(): void }) {
  const { t } = useTranslation();
  const { pickName, pickText } = useFormatter();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const details = [
    ...vendor.tags.map((tag) => t(`vendors.tags.${tag}`)),
    pickText(vendor.district_ar, vendor.district_en),
  ];
  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-card bg-surface p-3"
      onPress={() => {
        onOpen?.();
        router.push(`/vendors/${vendor.id}`);
      }}
    >
      <View className={vendor.is_open ? '' : 'opacity-50'}>
        <Picture
          illustration={getIllustration(vendor, vendor.category)}
          imageId={vendor.logo_image_id}
          fill={vendor.is_open ? undefined : 'border'}
          size={isNarrow ? NARROW_PICTURE_SIZE : VENDOR_PICTURE_SIZE}
          radius={radii.row}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="section" numberOfLines={2} className="shrink">
            {pickName(vendor)}
          </Text>
          <OpenBadge vendor={vendor} />
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinParts(...details)}
        </Text>
        <VendorFacts vendor={vendor} />
      </View>
    </Touchable>
  );
}
