import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { DeletionCheck } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

const ERASED_GROUPS = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'health', icon: 'medkit-outline' },
  { name: 'listings', icon: 'pricetags-outline' },
] as const;

export function DeletionEffects({ check }: { check: DeletionCheck }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  return (
    <>
      {Number(check.wallet_balance) > 0 && <WalletWarning balance={check.wallet_balance} />}
      <SectionTitle title={t('privacy.erasedTitle')} />
      <RowGroup>
        {check.vendors.map((vendor, index) => (
          <Row
            key={index}
            icon="storefront-outline"
            tone="danger"
            title={pickName(vendor)}
            subtitle={t('privacy.vendorHint')}
          />
        ))}
        {ERASED_GROUPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`privacy.erased.${name}`)}
            subtitle={t(`privacy.erasedHints.${name}`)}
          />
        ))}
        {check.points > 0 && (
          <Row
            icon="star-outline"
            tone="neutral"
            title={t('privacy.points')}
            subtitle={t('units.points', { count: check.points })}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="muted">
        {t('privacy.retained')}
      </Text>
    </>
  );
}

function WalletWarning({ balance }: { balance: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Card isDark className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="title" color="brand">
          {formatMoney(balance)}
        </Text>
        <Text color="muted-on-dark">{t('privacy.walletWarning')}</Text>
      </View>
      <Illustration name="purse" size={56} />
    </Card>
  );
}
