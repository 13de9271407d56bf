import { useTranslation } from 'react-i18next';

import type { AddressOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

import { useLabelTranslator } from './labels';

/** The parts that a saved address and an order's snapshot share. */
type AddressDetails = { text: string; building?: string; floor?: string; apt?: string };

export function useAddressFormatter() {
  const { t } = useTranslation();
  const { pickText } = useFormatter();
  const translateLabel = useLabelTranslator();

  /** Returns one line, such as "Brazil Street, Building 12, Floor 4, Apt 8". */
  function formatAddressDetails({ text, building, floor, apt }: AddressDetails): string {
    const parts = [
      text,
      building && t('addresses.buildingPart', { building }),
      floor && t('addresses.floorPart', { floor }),
      apt && t('addresses.aptPart', { apt }),
    ];
    return parts.filter(Boolean).join(t('addresses.separator'));
  }

  /** Returns the label and the district, such as "Home · Zamalek". */
  function formatAddressTitle(address: Pick<AddressOut, 'label' | 'district_ar' | 'district_en'>): string {
    const district = pickText(address.district_ar, address.district_en);
    return joinParts(translateLabel(address.label), district);
  }

  return { formatAddressDetails, formatAddressTitle };
}
