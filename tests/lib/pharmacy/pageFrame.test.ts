import { calculateCropRegion } from '@/lib/pharmacy/pageFrame';

const PREVIEW = { width: 300, height: 400 };

test('the crop is the centred frame with a margin', () => {
  expect(calculateCropRegion({ width: 3000, height: 4000 }, PREVIEW)).toEqual({
    originX: 181,
    originY: 134,
    width: 2638,
    height: 3731,
  });
});

test('a sideways photo is cropped sideways', () => {
  expect(calculateCropRegion({ width: 4000, height: 3000 }, PREVIEW)).toMatchObject({ width: 3731, height: 2638 });
});

test('the part of a tall photo that the preview hides is cropped away', () => {
  expect(calculateCropRegion({ width: 3000, height: 6000 }, PREVIEW)).toMatchObject({ originY: 1134, height: 3731 });
});
