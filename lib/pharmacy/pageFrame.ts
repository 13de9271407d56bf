import type { CropRegion } from '@/lib/services/photos';

export type Size = { width: number; height: number };

/** Width over height of A-series paper, which prescription pads use. */
const PAGE_ASPECT_RATIO = 1 / Math.SQRT2;
const FRAME_FRACTION = 0.88;
/** The crop is slightly larger than the frame, so that writing on its edge is kept. */
const CROP_MARGIN = 1.06;

/** Returns the size of the page frame, which is centred in the preview. */
export function calculateFrameSize(preview: Size): Size {
  const height = Math.min(preview.height, preview.width / PAGE_ASPECT_RATIO) * FRAME_FRACTION;
  return { width: height * PAGE_ASPECT_RATIO, height };
}

function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** Returns the pixels of `photo` that the frame showed. `preview` is upright, and the photo covers it. */
export function calculateCropRegion(photo: Size, preview: Size): CropRegion {
  // A phone held sideways takes a landscape photo, while the screen stays upright.
  const isSideways = photo.width > photo.height;
  const view = isSideways ? transposeSize(preview) : preview;
  const frame = isSideways ? transposeSize(calculateFrameSize(preview)) : calculateFrameSize(preview);
  const scale = Math.min(photo.width / view.width, photo.height / view.height) * CROP_MARGIN;
  const width = Math.floor(frame.width * scale);
  const height = Math.floor(frame.height * scale);
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}
