import { useState } from 'react';

import type { Photo } from '@/device/photos';
import { useDevice } from '@/providers/environment-context';

type CaptureStatus = 'idle' | 'camera_open' | 'denied' | 'failed';

/** Gets a photo from the camera or the photo library. A cancelled or failed attempt keeps the earlier photo. */
export function usePhotoCapture(onPhoto: (photo: Photo) => void) {
  const { photos } = useDevice();
  const [status, setStatus] = useState<CaptureStatus>('idle');

  function reportFailure() {
    setStatus('failed');
  }

  function acceptPhoto(photo: Photo | null) {
    setStatus('idle');
    if (photo) onPhoto(photo);
  }

  function openCamera() {
    photos
      .requestCameraPermission()
      .then((permission) => setStatus(permission === 'granted' ? 'camera_open' : 'denied'), reportFailure);
  }

  function pickPhoto() {
    photos.pickPhoto().then(acceptPhoto, reportFailure);
  }

  return { status, openCamera, pickPhoto, acceptPhoto, reportFailure };
}
