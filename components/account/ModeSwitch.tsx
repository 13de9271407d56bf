import { useTranslation } from 'react-i18next';

import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMode, useStaffVendor } from '@/lib/account/profile';
import type { Profile } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { switchMode } from '@/lib/session/modeNavigation';

export function ModeSwitch({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const { role } = useMode();
  const currentVendor = useStaffVendor();
  const isCaptain = profile.roles.includes('captain');
  const vendors = profile.vendors.filter(({ status }) => status === 'approved');
  if (!isCaptain && vendors.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('account.modeTitle')} />
      <RowGroup>
        <ChoiceRow
          icon="basket-outline"
          title={t('account.customerMode')}
          subtitle={t('account.customerModeHint')}
          isSelected={role === 'customer'}
          onPress={() => switchMode({ role: 'customer' })}
        />
        {isCaptain && (
          <ChoiceRow
            icon="bicycle-outline"
            title={t('account.captainMode')}
            subtitle={t('account.captainModeHint')}
            isSelected={role === 'captain'}
            onPress={() => switchMode({ role: 'captain' })}
          />
        )}
        {vendors.map((vendor) => (
          <ChoiceRow
            key={vendor.id}
            icon="storefront-outline"
            title={pickName(vendor)}
            subtitle={t(vendor.owner_id === profile.id ? 'account.owner' : 'account.staff')}
            isSelected={vendor.id === currentVendor?.id}
            onPress={() => switchMode({ role: 'vendor', vendorId: vendor.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
