import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionStatus } from './permission-status';

/** A JPEG whose longest side is at most 1600 px. `uri` is a data URI for display; `base64` has no prefix. */
export interface Photo {
  uri: string;
  base64: string;
}

export interface CameraHandle {
  /** Rejects when called before `onReady`. */
  takePhoto: () => Promise<Photo>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  onReady?: () => void;
  /** Called when the camera cannot start. */
  onError?: () => void;
}

export interface Photos {
  requestCameraPermission: () => Promise<PermissionStatus>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Resolves to `null` when the user cancels. The system picker needs no permission. */
  pickPhoto: () => Promise<Photo | null>;
}
