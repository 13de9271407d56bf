import { render } from '@testing-library/react-native';
import type { CameraViewProps as NativeProps } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@/adapters/camera';
import type { CameraHandle } from '@/lib/services/camera';

let mockNativeProps: NativeProps;

jest.mock('expo-camera', () => ({
  Camera: {},
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///page.jpg', width: 3000, height: 4000, format: 'jpg' });
    render() {
      mockNativeProps = this.props;
      return null;
    }
  },
}));

test('the view scans the four retail formats and passes the torch state', async () => {
  await render(<camera.View isTorchOn onScan={jest.fn()} />);

  expect(mockNativeProps).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['ean8', 'ean13', 'upc_a', 'datamatrix'] },
  });
});

test.each([
  { result: { data: 'displayed', raw: 'raw' }, expectedText: 'raw' },
  { result: { data: 'displayed' }, expectedText: 'displayed' },
])('a scan of $result reports $expectedText', async ({ result, expectedText }) => {
  const onScan = jest.fn();
  const bounds = { origin: { x: 0, y: 0 }, size: { width: 1, height: 1 } };
  await render(<camera.View isTorchOn={false} onScan={onScan} />);

  mockNativeProps.onBarcodeScanned?.({ type: 'datamatrix', cornerPoints: [], bounds, ...result });

  expect(onScan).toHaveBeenCalledWith(expectedText);
});

test('takePicture returns a local photo', async () => {
  const ref = createRef<CameraHandle>();
  await render(<camera.View ref={ref} isTorchOn={false} />);

  expect(await ref.current?.takePicture()).toEqual({ uri: 'file:///page.jpg', width: 3000, height: 4000 });
});
