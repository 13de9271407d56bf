import type { ActiveJob, CaptainState, JobOfferOut, OrderStop } from '@/lib/api/generated';

export const CAPTAIN_POSITION = { lat: 30.04, lng: 31.23 };

const AREA = { lat: 30.06, lng: 31.22, district_ar: 'الزمالك', district_en: 'Zamalek' };
const STOP: OrderStop = {
  ...AREA,
  text: 'Brazil Street',
  building: '12',
  floor: '',
  apt: '',
  notes: '',
  contact_name: 'Receiver',
  contact_phone: '+201200000002',
};

export function createJobOffer(values: Partial<JobOfferOut> = {}): JobOfferOut {
  return {
    id: 'offer-1',
    order_id: 'order-1',
    type: 'parcel',
    vendor: null,
    pickup: AREA,
    dropoff: AREA,
    approach_distance_km: 0.4,
    distance_km: 3.5,
    earning: '22.50',
    cash_due: '25.50',
    purchase_amount: '0.00',
    created_at: new Date().toISOString(),
    expires_at: new Date(Date.now() + 30_000).toISOString(),
    ...values,
  };
}

export function createActiveJob(values: Partial<ActiveJob> = {}): ActiveJob {
  return {
    id: 'order-1',
    number: 4821,
    type: 'parcel',
    status: 'accepted',
    vendor: null,
    pickup: { ...STOP, contact_name: 'Sender' },
    dropoff: STOP,
    promised_ready_at: null,
    item_count: 0,
    note: '',
    earning: '22.50',
    cash_due: '25.50',
    cash_stop: 'dropoff',
    banknote: null,
    is_releasable: true,
    parcel: { size: 'S', weight_kg: 2, description: 'Books', role: 'receiver' },
    errand: null,
    ...values,
  };
}

export function createCaptainState(values: Partial<CaptainState> = {}): CaptainState {
  return {
    is_online: true,
    position: CAPTAIN_POSITION,
    offer: null,
    job: null,
    route: [],
    cash_limit: '3000.00',
    is_over_cash_limit: false,
    rating_avg: 0,
    rating_count: 0,
    ...values,
  };
}
