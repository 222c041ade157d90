import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';

import type { CameraHandle } from './photos';
import { photosAdapter } from './photos-adapter';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: () => Promise.resolve(mockImage), release: jest.fn() };
const mockManipulate = jest.fn<unknown, [string]>(() => mockContext);
const mockLaunchPicker = jest.fn<Promise<object>, [object]>();
const mockDeleteFile = jest.fn<unknown, [string]>();

function MockCameraView({ ref }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: () => Promise.resolve({ uri: 'file:///camera.jpg' }) }));
  return null;
}

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }) },
  CameraView: MockCameraView,
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri: string) => ({ delete: () => mockDeleteFile(uri) })) }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: (options: object) => mockLaunchPicker(options) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const expectedPhoto = { uri: 'data:image/jpeg;base64,AAAA', base64: 'AAAA' };

beforeEach(() => {
  Object.assign(mockImage, { width: 800, height: 600 });
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///output.jpg', base64: 'AAAA' });
  mockLaunchPicker.mockResolvedValue({ assets: [{ uri: 'file:///input.heic' }] });
});

it('opens the picker for images only', async () => {
  await photosAdapter.pickPhoto();

  expect(mockLaunchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'], exif: false });
});

it('converts a picked HEIC file to JPEG', async () => {
  await expect(photosAdapter.pickPhoto()).resolves.toEqual(expectedPhoto);
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: true });
});

it.each([
  { width: 4032, height: 3024, expectedCalls: [[{ width: 1600 }]] },
  { width: 3024, height: 4032, expectedCalls: [[{ height: 1600 }]] },
  { width: 1600, height: 900, expectedCalls: [] },
])('limits the longest side of $width x $height to 1600 px', async ({ width, height, expectedCalls }) => {
  Object.assign(mockImage, { width, height });

  await photosAdapter.pickPhoto();

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('deletes both cache files', async () => {
  await photosAdapter.pickPhoto();

  expect(mockDeleteFile.mock.calls).toEqual([['file:///input.heic'], ['file:///output.jpg']]);
});

it('returns null when the picker is cancelled', async () => {
  mockLaunchPicker.mockResolvedValue({ canceled: true, assets: null });

  await expect(photosAdapter.pickPhoto()).resolves.toBeNull();
});

it('converts the picture taken through the camera handle', async () => {
  const ref = createRef<CameraHandle>();
  render(<photosAdapter.CameraPreview ref={ref} />);

  await expect(ref.current?.takePhoto()).resolves.toEqual(expectedPhoto);
  expect(mockManipulate).toHaveBeenCalledWith('file:///camera.jpg');
});

it('reports a refused camera permission as denied', async () => {
  await expect(photosAdapter.requestCameraPermission()).resolves.toBe('denied');
});
