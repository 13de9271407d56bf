import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';

export function VendorRows() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('account.businessTitle')} />
      <RowGroup>
        <Row
          icon="options-outline"
          title={t('account.businessSettings')}
          subtitle={t('account.businessSettingsHint')}
          onPress={() => router.push('/staff/settings')}
        />
        <Row icon="star-outline" title={t('account.ratings')} onPress={() => router.push('/staff/ratings')} />
      </RowGroup>
    </>
  );
}
