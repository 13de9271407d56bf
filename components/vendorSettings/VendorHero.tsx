import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import type { VendorSettings } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { useVendorPause } from '@/lib/vendorSettings/useVendorPause';
import { useVendorSettings } from '@/lib/vendorSettings/useVendorSettings';

/** The top of the first staff tab: the vendor's name and its pause switch. */
export function VendorHero({ subtitle }: { subtitle: string }) {
  const { pickName } = useFormatter();
  const vendor = useCurrentVendor();
  const settings = useVendorSettings().data;

  return (
    <Hero>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={1}>
            {pickName(vendor)}
          </Text>
          <Text variant="caption" weight="bold">
            {subtitle}
          </Text>
        </View>
        {settings && <PauseSwitch vendor={settings} />}
      </View>
    </Hero>
  );
}

function PauseSwitch({ vendor }: { vendor: VendorSettings }) {
  const { t } = useTranslation();
  const { label, isPaused, isPending, togglePause } = useVendorPause(vendor);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={!isPaused}
      disabled={isPending}
      onPress={togglePause}
      className={`min-h-control flex-row items-center gap-1.5 rounded-full px-3 ${isPaused ? 'bg-ink' : 'bg-surface'}`}
    >
      <View className={`h-2 w-2 rounded-full ${isPaused ? 'bg-brand' : 'bg-success'}`} />
      <Text variant="caption" weight="bold" color={isPaused ? 'surface' : 'ink'}>
        {isPaused ? t('vendorSettings.pause.pausedLabel') : label}
      </Text>
    </Touchable>
  );
}
