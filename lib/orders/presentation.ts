import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IllustrationName } from '@/constants/illustrations';
import type { CustomerOrderSummary } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getIllustration } from '@/lib/vendors/illustrations';

export const VEHICLE_ILLUSTRATIONS = { motorcycle: 'scooter', bicycle: 'bicycle', car: 'car' } as const;

export function openOrder(orderId: string): void {
  router.push({ pathname: '/orders/[orderId]', params: { orderId } });
}

export function getOrderIllustration({
  vendor,
  type,
}: Pick<CustomerOrderSummary, 'type' | 'vendor'>): IllustrationName {
  if (vendor) return getIllustration(vendor, vendor.category);
  return type === 'parcel' ? 'parcel' : 'shopping_bags';
}

export function useOrderTitle({ vendor, type }: CustomerOrderSummary): string {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  if (vendor) return pickName(vendor);
  return t(type === 'parcel' ? 'checkout.parcel' : 'checkout.errand');
}
