import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from '@/adapters/photos';

const mockSave = jest.fn(async () => ({ uri: 'file:///encoded.jpg' }));
const mockResize = jest.fn();
const mockRender = async () => ({ saveAsync: mockSave });
const mockCrop = jest.fn(() => ({ renderAsync: mockRender }));

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize, crop: mockCrop, renderAsync: mockRender }) },
}));

const PHOTO = { uri: 'file:///photo.heic', width: 800, height: 600 };

beforeEach(() => jest.clearAllMocks());

test('a HEIC photo is uploaded as JPEG', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  await photos.appendPhoto(form, 'file', PHOTO);

  expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(append).toHaveBeenCalledWith('file', { uri: 'file:///encoded.jpg', name: 'photo.jpg', type: 'image/jpeg' });
});

test.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [2000, 1500, []],
])('a %ix%i photo is limited to 2000 pixels on its longer edge', async (width, height, expectedCalls) => {
  await photos.appendPhoto(new FormData(), 'file', { ...PHOTO, width, height });

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test('cancelling the camera returns no photos', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.takePhoto()).toEqual([]);
});

test('maxCount holds when the system picker ignores the limit', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [PHOTO, PHOTO, PHOTO] });

  expect(await photos.choosePhotos(2)).toHaveLength(2);
});

test('a crop is saved at full quality, because the upload compresses it', async () => {
  const region = { originX: 10, originY: 20, width: 300, height: 400 };

  await photos.cropPhoto(PHOTO, region);

  expect(mockCrop).toHaveBeenCalledWith(region);
  expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 1 });
});
