import { create } from 'zustand';

/**
 * `editor` is `{ dealId, comment }` while the editor is open, with no `comment` for a new one.
 * `drafts` holds unsent text by the id of the edited comment, or else of the deal.
 */
export const useCommentEditorStore = create(() => ({ editor: null, drafts: {} }));

export function openCommentEditor(dealId, comment) {
  useCommentEditorStore.setState({ editor: { dealId, comment } });
}

export function closeCommentEditor() {
  useCommentEditorStore.setState({ editor: null });
}

export function getCommentDraft(id) {
  return useCommentEditorStore.getState().drafts[id];
}

export function saveCommentDraft(id, body) {
  useCommentEditorStore.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: body } }));
}

export function clearCommentDrafts() {
  useCommentEditorStore.setState({ drafts: {} });
}
