import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the current toast. `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
