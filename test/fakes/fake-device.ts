import { createElement, useEffect, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

import type { AudioPlayer } from '@/device/audio';
import type { DateTimePickerProps } from '@/device/date-picker';
import type { Device } from '@/device/device';
import { isAllowedUrl } from '@/device/is-allowed-url';
import type { LocalNotification } from '@/device/notifications';
import type { PermissionStatus } from '@/device/permission-status';
import type { CameraPreviewProps, Photo } from '@/device/photos';
import { createPlaybackStatusStore } from '@/device/playback-status-store';
import type { SharedFile } from '@/device/sharing';

import { noopCrashReporter } from './noop-crash-reporter';

const FAKE_PHOTO: Photo = { uri: 'data:image/jpeg;base64,/9j/2Q==', base64: '/9j/2Q==' };

/** Tests read these fields to assert, and assign them to arrange. */
export interface FakeDeviceState {
  token: string | null;
  /** A request changes `undetermined` to `granted`. */
  notificationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  scheduledNotifications: LocalNotification[];
  pendingUrl: string | null;
  openedUrls: string[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  copiedTexts: string[];
}

export interface FakeDevice extends Device {
  state: FakeDeviceState;
  setConnected: (isConnected: boolean) => void;
  openNotification: (url: string) => void;
}

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(FAKE_PHOTO) }));
  useEffect(() => {
    onReady?.();
  }, [onReady]);
  return null;
}

/** A text field labelled "Date" or "Time" that accepts any string that `new Date` parses. */
function FakeDateTimePicker({ mode, onChange }: DateTimePickerProps) {
  return createElement(TextInput, {
    accessibilityLabel: mode === 'date' ? 'Date' : 'Time',
    onChangeText: (text) => {
      onChange(new Date(text));
    },
  });
}

function createFakePlayer(): AudioPlayer {
  const { updateStatus, subscribe } = createPlaybackStatusStore();
  updateStatus({ isLoaded: true, durationSeconds: 120 });
  return {
    subscribe,
    play() {
      updateStatus({ isPlaying: true });
    },
    pause() {
      updateStatus({ isPlaying: false });
    },
    seekTo(positionSeconds) {
      updateStatus({ positionSeconds });
    },
    setRate: () => undefined,
    release: () => undefined,
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function createFakeDevice(overrides: Partial<Device> = {}): FakeDevice {
  const state: FakeDeviceState = {
    token: null,
    notificationPermission: 'granted',
    cameraPermission: 'granted',
    scheduledNotifications: [],
    pendingUrl: null,
    openedUrls: [],
    sharedTexts: [],
    sharedFiles: [],
    copiedTexts: [],
  };
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const openListeners = new Set<(url: string) => void>();
  let isConnected = true;

  function updateState(changes: Partial<FakeDeviceState>) {
    Object.assign(state, changes);
    return Promise.resolve();
  }

  function requestPermission(key: 'notificationPermission' | 'cameraPermission') {
    if (state[key] === 'undetermined') {
      state[key] = 'granted';
    }
    return Promise.resolve(state[key]);
  }

  function listNotificationsExcept(id: string) {
    return state.scheduledNotifications.filter((notification) => notification.id !== id);
  }

  return {
    state,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      for (const listener of networkListeners) {
        listener(isConnected);
      }
    },
    openNotification(url) {
      for (const listener of openListeners) {
        listener(url);
      }
    },
    tokenStorage: {
      getToken: () => Promise.resolve(state.token),
      setToken: (token) => updateState({ token }),
      deleteToken: () => updateState({ token: null }),
    },
    crashReporter: noopCrashReporter,
    notifications: {
      configure: () => Promise.resolve(),
      getPermission: () => Promise.resolve(state.notificationPermission),
      requestPermission: () => requestPermission('notificationPermission'),
      listScheduledIds: () => Promise.resolve(state.scheduledNotifications.map(({ id }) => id)),
      schedule: (notification) =>
        updateState({ scheduledNotifications: [...listNotificationsExcept(notification.id), notification] }),
      cancel: (id) => updateState({ scheduledNotifications: listNotificationsExcept(id) }),
      subscribeToOpen: (listener) => addListener(openListeners, listener),
    },
    photos: {
      requestCameraPermission: () => requestPermission('cameraPermission'),
      CameraPreview: FakeCameraPreview,
      pickPhoto: () => Promise.resolve(FAKE_PHOTO),
    },
    datePicker: { presentation: 'inline', DateTimePicker: FakeDateTimePicker },
    audio: { createPlayer: createFakePlayer },
    sharing: {
      shareText: (text) => updateState({ sharedTexts: [...state.sharedTexts, text] }),
      shareFile: (file) => updateState({ sharedFiles: [...state.sharedFiles, file] }),
      deleteSharedFiles() {
        state.sharedFiles = [];
      },
      copyText: (text) => updateState({ copiedTexts: [...state.copiedTexts, text] }),
    },
    linking: {
      openUrl(url) {
        const isAllowed = isAllowedUrl(url);
        if (isAllowed) {
          state.openedUrls.push(url);
        }
        return Promise.resolve(isAllowed);
      },
      openSettings: () => Promise.resolve(),
      takePendingUrl() {
        const { pendingUrl } = state;
        state.pendingUrl = null;
        return pendingUrl;
      },
      subscribeToUrls: () => () => undefined,
    },
    haptics: { playSelection: () => undefined, playSuccess: () => undefined, playError: () => undefined },
    network: {
      subscribe(listener) {
        listener(isConnected);
        return addListener(networkListeners, listener);
      },
    },
    ...overrides,
  };
}
