import { calculateRegion } from '@/lib/map/region';

test('one point is shown at street level', () => {
  expect(calculateRegion([{ lat: 30, lng: 31 }])).toEqual({ lat: 30, lng: 31, latSpan: 0.005, lngSpan: 0.005 });
});

test('several points are centred with a margin', () => {
  const points = [
    { lat: 30, lng: 33 },
    { lat: 31, lng: 31 },
  ];

  expect(calculateRegion(points)).toEqual({ lat: 30.5, lng: 32, latSpan: 1.8, lngSpan: 3.6 });
});

test('no points show central Cairo', () => {
  expect(calculateRegion([])).toMatchObject({ lat: 30.0444, lng: 31.2357 });
});
