import type { AddressInput, AddressOut } from '@/lib/api/generated';
import type { Coordinates } from '@/lib/services/map';
import { toNationalNumber } from '@/lib/text';

/** About 100 m. */
const MAX_ADJUSTMENT_DEGREES = 0.001;

export type AddressFormValues = Required<Omit<AddressInput, 'recipient_phone'>> & {
  recipient_phone: string;
  hasRecipient: boolean;
};

export type AddressDraft = Pick<AddressOut, 'label' | 'lat' | 'lng' | 'text'> & Partial<AddressOut>;

export function toFormValues(draft: AddressDraft): AddressFormValues {
  const { label, lat, lng, text, building = '', floor = '', apt = '', notes = '', recipient_name = '' } = draft;
  const recipient_phone = toNationalNumber(draft.recipient_phone);
  const hasRecipient = Boolean(recipient_name || recipient_phone);
  return { label, lat, lng, text, building, floor, apt, notes, recipient_name, recipient_phone, hasRecipient };
}

export function toAddressInput({ hasRecipient, ...values }: AddressFormValues): AddressInput {
  if (!hasRecipient) return { ...values, recipient_name: '', recipient_phone: null };
  return { ...values, recipient_phone: values.recipient_phone.trim() || null };
}

/** A short move corrects the same address, so the street that the user typed stays. */
export function isPinAdjustment(origin: Coordinates, destination: Coordinates): boolean {
  return Math.hypot(destination.lat - origin.lat, destination.lng - origin.lng) <= MAX_ADJUSTMENT_DEGREES;
}
