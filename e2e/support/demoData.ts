// Records of the demo database. server/tests/dev/test_e2e_constants.py compares each constant with the seed.

export const DEMO_CUSTOMER = {
  id: '44357816-ba88-54b8-9a41-03ddeb2b8ff4',
  name: 'Demo Customer',
  walletBalance: '250.00',
  points: 0,
} as const;

export const HOME_ADDRESS = {
  id: '39714268-a142-51e8-8b15-065380892746',
  label: 'Home',
  lat: 30.0609,
  lng: 31.2197,
} as const;

export const RESTAURANT = {
  id: '170ca17b-aa80-5eff-8b55-c9b8dc6e3e86',
  name: 'Koshary El Midan',
  nameAr: 'كشري الميدان',
  ownerPhone: '+201000000002',
  lat: 30.0478,
  lng: 31.2386,
} as const;

export const GROCERY = {
  id: 'fcd18ce4-3f18-5686-bf76-61e7e233da02',
  name: 'Tahrir Market',
  nameAr: 'ماركت التحرير',
  ownerPhone: '+201000000003',
  lat: 30.0444,
  lng: 31.2357,
} as const;

export const PHARMACY = {
  id: '33ef44f1-5fe6-5437-808e-b3cc91f5aeec',
  name: 'Nile Pharmacy',
  nameAr: 'صيدلية النيل',
  ownerPhone: '+201000000004',
  lat: 30.0628,
  lng: 31.2221,
} as const;

export const SECOND_PHARMACY = {
  id: '08d883b3-6172-5bc9-b255-cfed56fd796c',
  name: 'Lotus Pharmacy',
  nameAr: 'صيدلية اللوتس',
  ownerPhone: '+201000092652',
  lat: 30.0502,
  lng: 31.2432,
} as const;

/** Has a required size and optional extras. */
export const KOSHARY = {
  id: 'b4ce7a26-5d10-5823-9664-6a54f4d6c477',
  vendorId: '170ca17b-aa80-5eff-8b55-c9b8dc6e3e86',
  name: 'Koshary',
  nameAr: 'كشري',
  price: '45.00',
} as const;

export const SMALL_SIZE = {
  id: '20a3753b-c3df-5c1e-93cb-3927833052b5',
  groupId: 'd068016f-bfd7-5a9e-b757-b549489b4368',
  name: 'Small',
  price: '0.00',
} as const;

export const LARGE_SIZE = {
  id: '69dca453-0392-5328-a838-ee204803a16b',
  groupId: 'd068016f-bfd7-5a9e-b757-b549489b4368',
  name: 'Large',
  price: '30.00',
} as const;

export const CRISPY_ONIONS = {
  id: '948fd33b-06c6-526a-a084-b3d5c207209c',
  groupId: '2ee9f1ca-1cfd-5437-ae31-8fe7f29c2963',
  name: 'Crispy onions',
  price: '8.00',
} as const;

export const RICE_PUDDING = {
  id: '96953266-a606-5323-82e4-02509e68be4c',
  vendorId: '170ca17b-aa80-5eff-8b55-c9b8dc6e3e86',
  name: 'Rice pudding',
  nameAr: 'رز بلبن',
  price: '40.00',
} as const;

export const BASMATI_RICE = {
  id: 'c5e21072-d8f1-5fda-bf86-cbc74f841577',
  vendorId: 'fcd18ce4-3f18-5686-bf76-61e7e233da02',
  name: 'Basmati rice',
  nameAr: 'رز بسمتي',
  price: '100.00',
} as const;

export const PARACETAMOL = {
  id: '3a59c3be-d1dc-5e56-ab60-2d46c00472d4',
  vendorId: '33ef44f1-5fe6-5437-808e-b3cc91f5aeec',
  name: 'Paracetamol 500 mg',
  nameAr: 'باراسيتامول 500 مجم',
  price: '35.00',
  barcode: '6223000000014',
} as const;

/** Requires a prescription. */
export const AMOXICILLIN = {
  id: 'fb9a3a00-3375-5666-9359-ac6235303961',
  vendorId: '33ef44f1-5fe6-5437-808e-b3cc91f5aeec',
  name: 'Amoxicillin 1 g',
  nameAr: 'أموكسيسيلين 1 جم',
  price: '120.00',
} as const;

/** A valid EAN-13 that no product has. */
export const UNKNOWN_BARCODE = '6229999999995';
