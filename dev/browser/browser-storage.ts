import type { PermissionStatus } from '@/device/permission-status';

type PermissionKey = 'dev.notificationPermission' | 'dev.cameraPermission';

export interface DeviceCall {
  method: 'openUrl' | 'openSettings' | 'shareText' | 'shareFile' | 'copyText';
  value: string;
}

export function readList<Item>(key: string): Item[] {
  return JSON.parse(localStorage.getItem(key) ?? '[]') as Item[];
}

export function writeList(key: string, items: unknown[]) {
  localStorage.setItem(key, JSON.stringify(items));
}

/** Appends to `dev.deviceCalls`, which end-to-end tests read. */
export function recordDeviceCall(method: DeviceCall['method'], value = '') {
  writeList('dev.deviceCalls', [...readList<DeviceCall>('dev.deviceCalls'), { method, value }]);
}

export function readPermission(key: PermissionKey): PermissionStatus {
  const status = localStorage.getItem(key);
  return status === 'denied' || status === 'undetermined' ? status : 'granted';
}

export function requestPermission(key: PermissionKey): PermissionStatus {
  if (readPermission(key) === 'undetermined') {
    localStorage.setItem(key, 'granted');
  }
  return readPermission(key);
}
