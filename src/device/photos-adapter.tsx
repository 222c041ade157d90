import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps, Photo, Photos } from './photos';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

function deleteCacheFile(uri: string) {
  try {
    new File(uri).delete();
  } catch {
    // The photo is still usable, and the system evicts cache files.
  }
}

/** Converts the cache file at `sourceUri` to a JPEG in memory, and leaves no copy of the photo on disk. */
async function convertToJpeg(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image has its EXIF orientation applied, so its dimensions identify the longest side.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const resized = await context.renderAsync();
  const { uri, base64 } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });

  for (const nativeObject of [resized, original, context]) {
    nativeObject.release();
  }
  deleteCacheFile(sourceUri);
  deleteCacheFile(uri);

  if (!base64) {
    throw new Error('saveAsync returned no base64 data');
  }
  return { uri: `data:image/jpeg;base64,${base64}`, base64 };
}

function CameraPreview({ ref, style, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ exif: false });
      if (!picture) {
        throw new Error('takePhoto was called while the camera is not mounted');
      }
      return convertToJpeg(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      mode="picture"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const photosAdapter: Photos = {
  CameraPreview,

  async requestCameraPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], exif: false });
    const asset = assets?.[0];
    return asset ? convertToJpeg(asset.uri) : null;
  },
};
