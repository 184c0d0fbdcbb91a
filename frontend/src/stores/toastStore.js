import { create } from 'zustand';
import { commonStrings } from '../constants/strings/common';

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the current toast. `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
}

export function showUndoToast(message, onUndo) {
  showToast(message, { label: commonStrings.undo, onPress: onUndo });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
