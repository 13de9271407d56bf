import type { ProductOut, VendorDetail } from '@/lib/api/generated';

export function createVendor(values: Partial<VendorDetail> = {}): VendorDetail {
  return {
    id: 'vendor-1',
    category: 'grocery',
    tags: ['supermarket'],
    name_ar: 'ماركت التحرير',
    name_en: 'Tahrir Market',
    district_ar: 'وسط البلد',
    district_en: 'Downtown',
    lat: 30.0444,
    lng: 31.2357,
    illustration: null,
    logo_image_id: null,
    cover_image_id: null,
    rating_avg: 4.6,
    rating_count: 12,
    is_paused: false,
    is_open: true,
    next_open_at: null,
    delivery: { distance_km: 4, fee: '25.00', minutes: 27 },
    address_text: 'Tahrir Square',
    open_hours: [],
    sections: [{ id: 'section-1', name_ar: 'بقالة', name_en: 'Pantry' }],
    ...values,
  };
}

export function createProduct(values: Partial<ProductOut> = {}): ProductOut {
  return {
    id: 'product-1',
    vendor_id: 'vendor-1',
    section_id: 'section-1',
    name_ar: 'أرز',
    name_en: 'Rice',
    description_ar: '',
    description_en: '',
    price_egp: '100.00',
    sale_unit: 'kg',
    options: [],
    in_stock: true,
    requires_prescription: false,
    illustration: null,
    image_id: null,
    rating_avg: 0,
    rating_count: 0,
    ...values,
  };
}

type OptionGroup = ProductOut['options'][number];

/** Each choice's id is also its name. */
export function createOptionGroup(pricesById: Record<string, string>, values: Partial<OptionGroup> = {}): OptionGroup {
  const choices = Object.entries(pricesById).map(([id, price_egp]) => ({ id, name_ar: id, name_en: id, price_egp }));
  return {
    id: 'group-1',
    name_ar: 'الحجم',
    name_en: 'Size',
    is_required: true,
    max_choice_count: 1,
    choices,
    ...values,
  };
}
