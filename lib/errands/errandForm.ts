import type { PickedLocation } from '@/lib/addresses/useLocationPicker';
import type { ErrandContent } from '@/lib/api/generated';
import { createDraftStore } from '@/lib/orderForms/drafts';

export type ErrandFormValues = {
  request_text: string;
  store_text: string;
  store_location: PickedLocation | null;
  budget_egp: string;
};

export const errandDraftStore = createDraftStore<ErrandFormValues>('errandDraft');

const EMPTY_ERRAND: ErrandFormValues = { request_text: '', store_text: '', store_location: null, budget_egp: '' };

/** Adds `text` to the draft's list as a new line, unless the list already has that line. */
export function buildInitialErrand(draft: ErrandFormValues | null, text = ''): ErrandFormValues {
  const values = draft ?? EMPTY_ERRAND;
  if (values.request_text.split('\n').includes(text)) return values;
  return { ...values, request_text: [values.request_text, text].filter(Boolean).join('\n') };
}

export function buildErrandContent({ store_location, ...values }: ErrandFormValues, addressId: string): ErrandContent {
  return {
    ...values,
    type: 'errand',
    address_id: addressId,
    store_location: store_location && { lat: store_location.lat, lng: store_location.lng },
  };
}
