import { act, screen, waitFor } from '@testing-library/react-native';
import { Fragment } from 'react';

import * as IconModule from '@/components/ui/Icon';
import * as IllustrationModule from '@/components/ui/Illustration';
import * as TextModule from '@/components/ui/Text';
import type { OrderTracking } from '@/lib/api/generated';
import type { MapViewProps } from '@/lib/services/map';
import { FakeWebSocket } from '@/tests/support/FakeWebSocket';
import { createCustomerOrder, createTracking } from '@/tests/support/orderFactories';
import { renderApp } from '@/tests/support/renderApp';

const START_LAT = 30.05;
const END_LAT = 30.06;
const LIVE_BADGE_TEXT = 'Live';

const renderText = jest.spyOn(TextModule, 'Text');
const renderIcon = jest.spyOn(IconModule, 'Icon');
const renderIllustration = jest.spyOn(IllustrationModule, 'Illustration');
const MapView = jest.fn(({ markers = [] }: MapViewProps) =>
  markers.map(({ id, content }) => <Fragment key={id}>{content}</Fragment>),
);

function createLiveTracking(lat: number, etaMinutes: number): OrderTracking {
  return createTracking({
    position: { lat, lng: 31.2, heading: null, updated_at: new Date().toISOString() },
    location_delayed_at: new Date(Date.now() + 600_000).toISOString(),
    eta_min: etaMinutes,
  });
}

function getCaptainLat(): number | undefined {
  return MapView.mock.lastCall?.[0].markers?.find(({ id }) => id === 'captain')?.position.lat;
}

/** The badge is left out because it also renders every second, for its countdown. */
function listRenderedTexts(): unknown[] {
  return renderText.mock.calls.map(([{ children }]) => children).filter((text) => text !== LIVE_BADGE_TEXT);
}

/** Renders the order with an ETA of 12 minutes, then moves the captain. Only the renders of the move are recorded. */
async function moveCaptain({ etaMinutes }: { etaMinutes: number }): Promise<void> {
  let tracking = createLiveTracking(START_LAT, 12);
  await renderApp('/orders/order-1', {
    services: { map: { MapView } },
    routes: { 'GET /orders/order-1': createCustomerOrder(), 'GET /orders/order-1/track': () => tracking },
  });
  await screen.findByText(LIVE_BADGE_TEXT);
  jest.clearAllMocks();

  tracking = createLiveTracking(END_LAT, etaMinutes);
  await act(() => FakeWebSocket.instances.at(-1)?.onmessage?.({ data: JSON.stringify({ topics: ['tracking'] }) }));
  await waitFor(() => expect(getCaptainLat()).toBe(END_LAT));
}

test('a new position with the same ETA re-renders no text', async () => {
  await moveCaptain({ etaMinutes: 12 });

  expect(listRenderedTexts()).toEqual([]);
});

test('a new ETA re-renders only the headline', async () => {
  await moveCaptain({ etaMinutes: 11 });

  expect(listRenderedTexts()).toEqual(['Arrives in 11 minutes']);
});

test('a new position re-renders no pin and no map button', async () => {
  await moveCaptain({ etaMinutes: 12 });

  expect(renderIllustration).not.toHaveBeenCalled();
  expect(renderIcon.mock.calls.filter(([{ name }]) => name !== 'radio-button-on')).toEqual([]);
});
