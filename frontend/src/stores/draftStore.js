import { omit } from 'es-toolkit';
import { create } from 'zustand';

/** The unsent values of forms, by draft id. They last until the app closes. */
export const useDraftStore = create(() => ({ drafts: {} }));

export function getDraft(id) {
  return useDraftStore.getState().drafts[id];
}

export function deleteDraft(id) {
  useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [id]) }));
}

/** A form whose fields are all blank has no draft. */
export function saveDraft(id, values) {
  if (Object.values(values).some(Boolean)) {
    useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: { ...values } } }));
  } else {
    deleteDraft(id);
  }
}

export function clearDrafts() {
  useDraftStore.setState({ drafts: {} });
}
