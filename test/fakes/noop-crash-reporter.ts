import type { CrashReporter } from '@/device/crash-reporter';

export const noopCrashReporter: CrashReporter = { recordError: () => undefined };
