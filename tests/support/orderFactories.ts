import type { CustomerOrder, OrderLine, OrderStop, OrderTracking } from '@/lib/api/generated';

const CREATED_AT = '2027-01-11T10:00:00Z';

const STOP: OrderStop = {
  lat: 30.0721,
  lng: 31.2357,
  text: 'Shubra Street',
  district_ar: '',
  district_en: '',
  building: '',
  floor: '',
  apt: '',
  notes: '',
  contact_name: '',
  contact_phone: null,
};

export function createOrderLine(values: Partial<OrderLine> = {}): OrderLine {
  return {
    id: 'line-1',
    product_id: 'product-1',
    name_ar: 'أرز',
    name_en: 'Rice',
    sale_unit: 'kg',
    unit_price: '100.00',
    quantity: 2,
    ordered_quantity: 2,
    choices: [],
    note: '',
    illustration: null,
    image_id: null,
    requires_prescription: false,
    ...values,
  };
}

/** A cash order that waits for its vendor. */
export function createCustomerOrder(values: Partial<CustomerOrder> = {}): CustomerOrder {
  return {
    id: 'order-1',
    number: 4821,
    type: 'vendor',
    status: 'placed',
    stage: 'awaiting_vendor',
    timeline: [{ status: 'placed', reached_at: CREATED_AT }],
    vendor_id: 'vendor-1',
    vendor: { category: 'grocery', name_ar: '', name_en: 'Tahrir Market', illustration: null, logo_image_id: null },
    items: [createOrderLine()],
    pickup: { ...STOP, lat: 30.0444, text: 'Tahrir Square' },
    dropoff: STOP,
    distance_km: 4,
    note: '',
    subtotal: '200.00',
    delivery_fee: '25.00',
    parcel_surcharge: '0.00',
    service_fee: '4.00',
    discount: '0.00',
    points_used: 0,
    total: '229.00',
    payment_method: 'cash',
    payment_status: 'pending',
    paid: { cash: '0.00', card: '0.00', wallet: '0.00', refunded_to_card: '0.00', refunded_to_wallet: '0.00' },
    cash_due: '229.00',
    card_due: '0.00',
    banknote: null,
    earned_points: 0,
    created_at: CREATED_AT,
    scheduled_at: null,
    closed_at: null,
    answer_deadline_at: null,
    is_cancellable: true,
    is_reportable: false,
    cancellation: null,
    captain: null,
    parcel: null,
    errand: null,
    dispute: null,
    ...values,
  };
}

export function createDeliveredOrder(values: Partial<CustomerOrder> = {}): CustomerOrder {
  const closing = { status: 'delivered', stage: 'delivered', closed_at: CREATED_AT, is_cancellable: false } as const;
  return createCustomerOrder({ ...closing, ...values });
}

export function createTracking(values: Partial<OrderTracking> = {}): OrderTracking {
  return {
    status: 'placed',
    position: null,
    location_delayed_at: null,
    is_location_delayed: false,
    route: [],
    eta_min: 27,
    ...values,
  };
}
