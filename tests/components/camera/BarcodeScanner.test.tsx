import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { BarcodeScanner } from '@/components/camera/BarcodeScanner';
import { createStandInServices } from '@/dev/standIns';
import { setLanguage } from '@/lib/i18n';
import { ServicesContext } from '@/lib/services';

jest.mock('expo-haptics');

const BARCODE = '6223000000014';
const services = createStandInServices('http://api.test');

async function renderScanner(isLoading = false) {
  const onScan = jest.fn();
  const createElement = (loading: boolean) => (
    <ServicesContext value={services}>
      <BarcodeScanner onScan={onScan} isLoading={loading} />
    </ServicesContext>
  );
  await setLanguage('en');
  await render(createElement(isLoading));
  return { onScan, stopLoading: () => screen.rerender(createElement(false)) };
}

/** Emits one camera callback at each of the times. */
async function emitScans(...timesMs: number[]) {
  await screen.findByText('Point the camera at the barcode');
  for (const timeMs of timesMs) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(timeMs);
    await act(() => globalThis.sabatScanBarcode?.(BARCODE));
    clock.mockRestore();
  }
}

beforeEach(() => jest.clearAllMocks());

test('five callbacks in 100 ms report one scan with one haptic', async () => {
  const { onScan } = await renderScanner();

  await emitScans(0, 25, 50, 75, 100);

  expect(onScan.mock.calls).toEqual([[BARCODE]]);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('a code that stays in view is reported once', async () => {
  const { onScan } = await renderScanner();

  await emitScans(0, 1500, 3000, 4500);

  expect(onScan).toHaveBeenCalledTimes(1);
});

test('a code is reported again after leaving the view', async () => {
  const { onScan } = await renderScanner();

  await emitScans(0, 2500);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('a code that appears while loading is reported afterwards', async () => {
  const { onScan, stopLoading } = await renderScanner(true);
  await emitScans(0);
  expect(onScan).not.toHaveBeenCalled();

  await stopLoading();
  await emitScans(100);

  expect(onScan).toHaveBeenCalledTimes(1);
});

test('the torch can be turned on', async () => {
  await renderScanner();

  await fireEvent.press(await screen.findByRole('button', { name: 'Turn the torch on' }));

  expect(screen.getByRole('button', { name: 'Turn the torch off' })).toBeOnTheScreen();
});

test('with the camera denied, a barcode can be typed in Arabic digits', async () => {
  globalThis.sabatDeniedPermissions = ['camera'];
  const { onScan } = await renderScanner();
  await screen.findByRole('button', { name: 'Open settings' });

  await fireEvent.changeText(screen.getByLabelText('Or type the barcode number'), '٦٢٢٣٠٠٠٠٠٠٠١٤');
  await fireEvent.press(screen.getByRole('button', { name: 'Use this number' }));

  expect(onScan.mock.calls).toEqual([[BARCODE]]);
});
