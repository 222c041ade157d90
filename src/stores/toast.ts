import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

export const TOAST_DURATIONS_MS = { success: 3000, danger: 6000 };

export const useCurrentToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useCurrentToast.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useCurrentToast.setState({ toast: null });
}
