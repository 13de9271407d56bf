import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { callPhone } from '@/lib/externalApps';
import { formatPhone } from '@/lib/i18n/format';
import { useServices } from '@/lib/services';

/** Renders nothing in a build that has no support number. */
export function SupportRow() {
  const { t } = useTranslation();
  const { supportPhone } = useServices();
  if (!supportPhone) return null;
  return (
    <Row
      icon="headset-outline"
      title={t('settings.callSupport')}
      subtitle={formatPhone(supportPhone)}
      onPress={() => callPhone(supportPhone)}
    />
  );
}
