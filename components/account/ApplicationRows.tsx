import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { ApprovalStatus, Profile } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

const PICTURE_SIZE = 40;
const STATUS_TONES: Record<ApprovalStatus, Tone> = {
  pending: 'brand',
  approved: 'success',
  rejected: 'danger',
  suspended: 'danger',
};

/** The invitations to work with Sabat, and the applications that are not approved. */
export function ApplicationRows({ profile: { vendors, captain } }: { profile: Profile }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const shopPicture = <Picture illustration="shop" size={PICTURE_SIZE} fill="sky" />;
  return (
    <>
      <SectionTitle title={t('account.workTitle')} />
      <RowGroup>
        {vendors
          .filter(({ status }) => status !== 'approved')
          .map((vendor) => (
            <Row
              key={vendor.id}
              leading={shopPicture}
              title={pickName(vendor)}
              subtitle={vendor.status_reason}
              trailing={<StatusBadge status={vendor.status} />}
              onPress={() => router.push({ pathname: '/apply/vendor', params: { vendorId: vendor.id } })}
            />
          ))}
        <Row
          leading={shopPicture}
          title={t('account.sell')}
          subtitle={t('account.sellHint')}
          onPress={() => router.push('/apply/vendor')}
        />
        {captain?.status !== 'approved' && (
          <Row
            leading={<Picture illustration="scooter" size={PICTURE_SIZE} fill="peach" />}
            title={t(captain ? 'account.captainApplication' : 'account.becomeCaptain')}
            subtitle={captain ? captain.status_reason : t('account.becomeCaptainHint')}
            trailing={captain && <StatusBadge status={captain.status} />}
            onPress={() => router.push('/apply/captain')}
          />
        )}
      </RowGroup>
    </>
  );
}

function StatusBadge({ status }: { status: ApprovalStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`account.statuses.${status}`)} />;
}
