import { fireEvent, render, screen } from '@testing-library/react-native';

import { map } from '@/adapters/map';
import { MapPin } from '@/components/map/MapPin';

const mockAnimateToRegion = jest.fn();
const mockAnimateMarker = jest.fn();
const mockRedrawMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function createNativeView(testID: string) {
    return function NativeView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
        animateMarkerToCoordinate: mockAnimateMarker,
        redraw: mockRedrawMarker,
      }));
      return createElement('View', { testID, ...props });
    };
  }
  return {
    __esModule: true,
    default: createNativeView('map'),
    Marker: createNativeView('marker'),
    Polyline: createNativeView('route'),
  };
});

const { MapView } = map;
const START = { lat: 30, lng: 31 };
const END = { lat: 30.1, lng: 31.1 };
const END_REGION = { latitude: 30.1, longitude: 31.1 };

async function renderMap() {
  const onCenterChange = jest.fn();
  await render(<MapView focus={[START]} onCenterChange={onCenterChange} />);
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();
  return onCenterChange;
}

test('the camera moves to a new focus', async () => {
  await renderMap();

  await screen.rerender(<MapView focus={[END]} />);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining(END_REGION), 400);
});

test('the camera stays when the focus has the same values', async () => {
  await renderMap();

  await screen.rerender(<MapView focus={[{ ...START }]} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('a camera animation is not reported as a centre change', async () => {
  const onCenterChange = await renderMap();

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', END_REGION, {});

  expect(onCenterChange).not.toHaveBeenCalled();
});

test('a move after a touch is reported without isGesture, as on Apple Maps', async () => {
  const onCenterChange = await renderMap();

  await fireEvent(screen.getByTestId('map'), 'touchStart');
  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', END_REGION, {});

  expect(onCenterChange).toHaveBeenCalledWith(END);
});

test('the zoom is kept when the reported centre becomes the focus', async () => {
  await renderMap();
  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', END_REGION, { isGesture: true });

  await screen.rerender(<MapView focus={[END]} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('the padding lifts the logo above a panel without moving the centre', async () => {
  await renderMap();

  expect(screen.getByTestId('map')).toHaveProp('mapPadding', { top: 28, bottom: 28, left: 0, right: 0 });
});

test('topInset becomes the top padding', async () => {
  await render(<MapView focus={[START]} topInset={80} />);

  expect(screen.getByTestId('map')).toHaveProp('mapPadding', expect.objectContaining({ top: 80 }));
});

test('a marker is animated to its new position', async () => {
  const marker = { id: 'captain', label: 'Captain', content: null };
  await render(<MapView focus={[START]} markers={[{ ...marker, position: START }]} />);

  await screen.rerender(<MapView focus={[START]} markers={[{ ...marker, position: END }]} />);

  expect(mockAnimateMarker).toHaveBeenCalledWith(END_REGION, 1000);
});

test('a marker is redrawn when its illustration appears', async () => {
  const marker = { id: 'captain', label: 'Captain', position: START, content: <MapPin illustration="scooter" /> };
  await render(<MapView focus={[START]} markers={[marker]} />);
  const [image] = screen.container.queryAll(({ type }) => type.includes('ExpoImage'));

  await fireEvent(image!, 'display');

  expect(mockRedrawMarker).toHaveBeenCalledTimes(1);
});
