import { create } from 'zustand';

export type ToastTone = 'success' | 'danger' | 'neutral';

type Toast = { message: string; tone: ToastTone };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: ToastTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
