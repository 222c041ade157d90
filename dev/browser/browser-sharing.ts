import type { Sharing } from '@/device/sharing';

import { recordDeviceCall } from './browser-storage';

async function writeToClipboard(text: string) {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    // Headless browsers and insecure origins deny clipboard access; the call is still recorded.
  }
}

export const browserSharing: Sharing = {
  shareText(text) {
    recordDeviceCall('shareText', text);
    return writeToClipboard(text);
  },
  shareFile({ fileName, mimeType, content }) {
    recordDeviceCall('shareFile', fileName);
    const blob = new Blob([typeof content === 'string' ? content : new Uint8Array(content)], { type: mimeType });
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
  deleteSharedFiles: () => undefined,
  copyText(text) {
    recordDeviceCall('copyText', text);
    return writeToClipboard(text);
  },
};
