import type { AddressOut, Profile, TokenPair, VendorMembership } from '@/lib/api/generated';

export const TOKENS: TokenPair = { user_id: 'user-1', access_token: 'access-1', refresh_token: 'refresh-1' };

export function createProfile(values: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    phone: '+201001234567',
    name: 'Test User',
    locale: 'en',
    points: 0,
    wallet_balance: '0.00',
    roles: ['customer'],
    vendors: [],
    captain: null,
    is_card_payment_available: true,
    ...values,
  };
}

export function createAddress(values: Partial<AddressOut> = {}): AddressOut {
  return {
    id: 'address-1',
    label: 'Home',
    lat: 30.0609,
    lng: 31.2197,
    text: 'Brazil Street',
    district_ar: 'الزمالك',
    district_en: 'Zamalek',
    building: '12',
    floor: '4',
    apt: '8',
    notes: '',
    recipient_name: '',
    recipient_phone: null,
    ...values,
  };
}

export function createMembership(values: Partial<VendorMembership> = {}): VendorMembership {
  return {
    id: 'vendor-1',
    owner_id: 'user-1',
    category: 'grocery',
    name_ar: 'ماركت التحرير',
    name_en: 'Tahrir Market',
    status: 'approved',
    status_reason: '',
    ...values,
  };
}
