import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { FakeCamera } from './FakeCamera';

it.each([
  [true, 1],
  [false, 0],
])('with isActive %s, a tap delivers %d scans', (isActive, scanCount) => {
  const { BarcodeScannerView } = new FakeCamera();
  const onScan = jest.fn();
  render(<BarcodeScannerView isActive={isActive} onScan={onScan} />);
  fireEvent.press(screen.getByRole('button', { name: 'Simulate scan' }));
  expect(onScan).toHaveBeenCalledTimes(scanCount);
});

it('records the path of each photo', async () => {
  const camera = new FakeCamera();
  const ref = createRef();
  render(<camera.PhotoCameraView ref={ref} isActive />);
  const path = await ref.current.takePhoto();
  expect(camera.photoPaths).toEqual([path]);
});

it('has no active view after unmounting', () => {
  const camera = new FakeCamera();
  render(<camera.BarcodeScannerView isActive />).unmount();
  expect(camera.activeView).toBeUndefined();
});
