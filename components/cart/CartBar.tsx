import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/Screen';
import { useCartStore } from '@/lib/cart/cartStore';
import { countItems, estimateSubtotal } from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';

/** Shown while the cart has items. With `vendorId`, only while they are that vendor's. */
export function CartBar({ vendorId }: { vendorId?: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { vendor, lines } = useCartStore();
  if (!vendor || (vendorId && vendor.id !== vendorId)) return null;
  return (
    <ActionBar>
      <Button
        count={countItems(lines)}
        title={t('cart.view')}
        trailingText={formatMoney(estimateSubtotal(lines))}
        onPress={() => router.push('/cart')}
      />
    </ActionBar>
  );
}
