import { create } from 'zustand';
import { getErrorMessage } from '@/i18n/errorMessages';
import { playHaptic } from '@/services/haptics';

export const useToastStore = create<{ toast: { id: number; message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message } }));
}

export function showErrorToast(error: unknown): void {
  playHaptic('error');
  showToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
