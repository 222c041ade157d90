import type { Device } from '@/device/device';

import { createRequiredContext } from './required-context';

/** What an entry point hands to the app. */
export interface Environment {
  device: Device;
  apiUrl: string;
}

export const [EnvironmentContext, useEnvironment] = createRequiredContext<Environment>('EnvironmentContext');

export function useDevice(): Device {
  return useEnvironment().device;
}
