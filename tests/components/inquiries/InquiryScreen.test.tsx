import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InquiryDetail, InquiryMessageOut } from '@/lib/api/generated';
import { type Routes, TIMEOUT_FAILURE } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const SEND_ROUTE = 'POST /inquiries/inquiry-1/messages';

const INQUIRY: InquiryDetail = {
  id: 'inquiry-1',
  listing: {
    id: 'listing-1',
    kind: 'used',
    title: 'Bicycle',
    price_egp: '1500.00',
    period: 'once',
    district_ar: 'الزمالك',
    district_en: 'Zamalek',
    status: 'active',
    is_hidden: false,
    created_at: '2027-01-11T08:00:00Z',
    photo_ids: [],
  },
  side: 'customer',
  counterpart: { name_ar: 'بايع', name_en: 'Seller' },
  counterpart_phone: null,
  unread_count: 0,
  can_send: true,
  is_blocked_by_me: false,
  open_requests: [],
};

const MESSAGE: InquiryMessageOut = {
  number: 4,
  side: 'owner',
  text: 'Still available',
  request_id: null,
  request_status: null,
  created_at: '2027-01-11T09:00:00Z',
};

function renderInquiry(values: Partial<InquiryDetail>, routes: Routes = {}) {
  return renderApp('/inquiries/inquiry-1', {
    routes: {
      'GET /inquiries/inquiry-1': { ...INQUIRY, ...values },
      'GET /inquiries/inquiry-1/messages': { items: [MESSAGE], next_cursor: null },
      ...routes,
    },
  });
}

test('a message that timed out stays in the field and is repeated with its key', async () => {
  const { requests } = await renderInquiry({}, { [SEND_ROUTE]: TIMEOUT_FAILURE });
  const listKeys = () =>
    requests.filter(({ route }) => route === SEND_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  await fireEvent.changeText(await screen.findByLabelText('Write a message'), 'Hello');
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(/taking too long/);

  await fireEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

  await waitFor(() => expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]));
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
});

test('the newest shown message is marked read', async () => {
  const { requests } = await renderInquiry({ unread_count: 1 }, { 'POST /inquiries/inquiry-1/read': {} });

  await waitFor(() =>
    expect(requests.find(({ route }) => route.endsWith('/read'))?.body).toEqual({ message_number: 4 }),
  );
});

test('a blocked conversation offers unblocking in place of the message field', async () => {
  await renderInquiry({ can_send: false, is_blocked_by_me: true });

  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});
