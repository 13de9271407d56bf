import { router } from 'expo-router';

import type { PrescriptionRequestOut } from '@/lib/api/generated';
import { formatBarcode } from '@/lib/text';

export const MAX_PAGE_COUNT = 3;

export type RequestParams = {
  vendorId?: string;
  kind?: 'photo' | 'text';
  text?: string;
  barcode?: string;
  note?: string;
  /** Earlier photos, separated by commas. */
  imageIds?: string;
};

export function openRequestForm(params: RequestParams): void {
  router.push({ pathname: '/pharmacy/request', params });
}

/** Opens the form with the contents of a closed request. */
export function repeatRequest({ image_ids, medicine_names, barcode, note }: PrescriptionRequestOut): void {
  openRequestForm({
    kind: image_ids.length > 0 ? 'photo' : 'text',
    text: medicine_names,
    barcode: formatBarcode(barcode ?? ''),
    note,
    imageIds: image_ids.join(','),
  });
}

export function isRequestOpen({ status }: PrescriptionRequestOut): boolean {
  return status === 'open' || status === 'offered';
}

export function countPendingOffers({ offers }: PrescriptionRequestOut): number {
  return offers.filter(({ status }) => status === 'pending').length;
}

/** Splits a typed list at line breaks and commas, but not at the decimal comma of a strength such as 2,5 mg. */
export function splitMedicineNames(text: string): string[] {
  const names = text.split(/\n|[,،](?![\d٠-٩])/).map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}
