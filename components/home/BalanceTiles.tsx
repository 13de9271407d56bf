import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IllustrationName } from '@/constants/illustrations';
import { useProfile } from '@/lib/account/profile';
import { useFormatter } from '@/lib/i18n/format';

export function BalanceTiles() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const profile = useProfile();
  if (!profile) return null;
  return (
    <View className="flex-row gap-2">
      <BalanceTile
        illustration="purse"
        label={t('home.wallet')}
        value={formatMoney(profile.wallet_balance)}
        href="/wallet"
      />
      <BalanceTile
        illustration="coin"
        label={t('home.points')}
        value={t('units.points', { count: profile.points })}
        href="/points"
      />
    </View>
  );
}

type BalanceTileProps = { illustration: IllustrationName; label: string; value: string; href: Href };

function BalanceTile({ illustration, label, value, href }: BalanceTileProps) {
  return (
    <Touchable
      flex={1}
      className="flex-row items-center gap-2.5 rounded-row bg-surface px-3 py-2"
      onPress={() => router.push(href)}
    >
      <Illustration name={illustration} size={34} />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="button" weight="black">
          {value}
        </Text>
      </View>
    </Touchable>
  );
}
