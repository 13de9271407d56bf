import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BalanceTiles } from '@/components/home/BalanceTiles';
import { Row, RowGroup } from '@/components/ui/Row';

export function CustomerRows() {
  const { t } = useTranslation();
  return (
    <>
      <BalanceTiles />
      <RowGroup>
        <Row icon="location-outline" title={t('account.addresses')} onPress={() => router.push('/addresses')} />
        <Row
          icon="medkit-outline"
          title={t('account.medicines')}
          subtitle={t('account.medicinesHint')}
          onPress={() => router.push('/medicines')}
        />
      </RowGroup>
    </>
  );
}
