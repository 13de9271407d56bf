import type {
  LineAvailability,
  PrescriptionOfferInput,
  PrescriptionOfferOut,
  ProductOut,
  SaleUnit,
} from '@/lib/api/generated';
import { type Formatter, normalizeDigits } from '@/lib/i18n/format';

export const VALIDITY_CHOICES_MINUTES = [15, 30, 60, 120];
const DEFAULT_VALIDITY_MINUTES = 60;

export type OfferLineValues = {
  availability: LineAvailability;
  product_id: string | null;
  name: string;
  alternative_to: string;
  sale_unit: SaleUnit;
  quantity: number;
  unit_price: string;
};

export type OfferValues = { lines: OfferLineValues[]; validity_minutes: number; note: string };

/** A line for a catalog product, or without `product` for a typed name. */
export function createOfferLine(name: string, product?: ProductOut): OfferLineValues {
  return {
    availability: 'available',
    product_id: product?.id ?? null,
    name,
    alternative_to: '',
    sale_unit: product?.sale_unit ?? 'box',
    quantity: 1,
    unit_price: product ? String(Number(product.price_egp)) : '',
  };
}

/** Starts from the previous offer, if there is one. */
export function buildOfferValues(offer: PrescriptionOfferOut | null, pickName: Formatter['pickName']): OfferValues {
  const lines = (offer?.lines ?? []).map((line) => ({
    availability: line.availability,
    product_id: line.product_id,
    name: pickName(line),
    alternative_to: line.alternative_to,
    sale_unit: line.sale_unit,
    quantity: line.quantity,
    unit_price: line.availability === 'unavailable' ? '' : String(Number(line.unit_price)),
  }));
  return { lines, validity_minutes: DEFAULT_VALIDITY_MINUTES, note: offer?.note ?? '' };
}

export function buildOfferInput(values: OfferValues): PrescriptionOfferInput {
  const lines = values.lines.map((line) => ({
    ...line,
    unit_price: line.availability === 'unavailable' ? null : line.unit_price.trim() || null,
  }));
  return { ...values, lines };
}

/** Returns the total to preview, or undefined while a price is empty or in a format that only the server reads. */
export function estimateOfferTotal(lines: OfferLineValues[]): number | undefined {
  let piastres = 0;
  for (const line of lines.filter(({ availability }) => availability !== 'unavailable')) {
    const price = normalizeDigits(line.unit_price).trim().replace(/[٫,]/, '.');
    if (!/^\d+(\.\d{0,2})?$/.test(price)) return undefined;
    piastres += Math.round(Number(price) * 100) * line.quantity;
  }
  return piastres > 0 ? piastres / 100 : undefined;
}
