import type { PickedLocation } from '@/lib/addresses/useLocationPicker';
import type { AddressOut, ParcelContent, ParcelRole, ParcelSize, ParcelStop, Profile } from '@/lib/api/generated';
import { createDraftStore } from '@/lib/orderForms/drafts';
import { toNationalNumber } from '@/lib/text';

export type StopName = 'pickup' | 'dropoff';
export type StopValues = Required<Omit<ParcelStop, 'lat' | 'lng' | 'text'>> & { location: PickedLocation | null };
export type ParcelFormValues = Record<StopName, StopValues> & {
  role: ParcelRole;
  size: ParcelSize;
  weight_kg: string;
  description: string;
};

type Customer = Pick<Profile, 'name' | 'phone'>;

export const parcelDraftStore = createDraftStore<ParcelFormValues>('parcelDraft');

export const OWN_STOPS: Record<ParcelRole, StopName> = { sender: 'pickup', receiver: 'dropoff' };

const EMPTY_STOP: StopValues = {
  location: null,
  building: '',
  floor: '',
  apt: '',
  notes: '',
  contact_name: '',
  contact_phone: '',
};

/** Moves `stop` to a saved address. It keeps its contact unless the address names a recipient. */
export function applyAddress(stop: StopValues, address: AddressOut): StopValues {
  const { lat, lng, text, building, floor, apt, notes } = address;
  return {
    location: { lat, lng, label: text },
    building,
    floor,
    apt,
    notes,
    contact_name: address.recipient_name || stop.contact_name,
    contact_phone: toNationalNumber(address.recipient_phone) || stop.contact_phone,
  };
}

export function buildInitialParcel(customer: Customer | undefined, address: AddressOut | undefined): ParcelFormValues {
  const stop = { ...EMPTY_STOP, contact_name: customer?.name ?? '', contact_phone: toNationalNumber(customer?.phone) };
  return {
    role: 'sender',
    pickup: address ? applyAddress(stop, address) : stop,
    dropoff: EMPTY_STOP,
    size: 'S',
    weight_kg: '',
    description: '',
  };
}

/** Swaps the stops with the role, so that the customer's details stay at their own end. */
export function changeRole(values: ParcelFormValues, role: ParcelRole): ParcelFormValues {
  return role === values.role ? values : { ...values, role, pickup: values.dropoff, dropoff: values.pickup };
}

function buildStop({ location, ...details }: StopValues): ParcelStop | null {
  return location && { ...details, lat: location.lat, lng: location.lng, text: location.label };
}

/** Returns null until both stops have a location. */
export function buildParcelContent(values: ParcelFormValues): ParcelContent | null {
  const pickup = buildStop(values.pickup);
  const dropoff = buildStop(values.dropoff);
  return pickup && dropoff && { ...values, type: 'parcel', pickup, dropoff };
}
