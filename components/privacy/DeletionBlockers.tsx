import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SupportRow } from '@/components/settings/SupportRow';
import type { IconName } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Row';
import type { DeletionBlocker } from '@/lib/api/generated';
import { switchMode } from '@/lib/session/modeNavigation';

const ICONS: Record<DeletionBlocker, IconName> = {
  active_order: 'receipt-outline',
  active_job: 'bicycle-outline',
  active_vendor_order: 'storefront-outline',
  open_dispute: 'alert-circle-outline',
  captain_balance: 'cash-outline',
  vendor_balance: 'cash-outline',
};

function openOrders(): void {
  switchMode({ role: 'customer' });
  router.navigate('/orders');
}

/** The screens on which the user can clear a blocker. */
const ACTIONS: Partial<Record<DeletionBlocker, () => void>> = {
  active_order: openOrders,
  active_job: () => switchMode({ role: 'captain' }),
};

const SUPPORT_BLOCKERS: DeletionBlocker[] = ['open_dispute', 'captain_balance', 'vendor_balance'];

export function DeletionBlockers({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation();
  if (blockers.length === 0) return null;
  return (
    <RowGroup>
      {blockers.map((blocker) => (
        <Row
          key={blocker}
          icon={ICONS[blocker]}
          title={t(`privacy.blockers.${blocker}`)}
          subtitle={t(`privacy.blockerHints.${blocker}`)}
          onPress={ACTIONS[blocker]}
        />
      ))}
      {blockers.some((blocker) => SUPPORT_BLOCKERS.includes(blocker)) && <SupportRow />}
    </RowGroup>
  );
}
