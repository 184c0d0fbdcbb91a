import { create } from 'zustand';

/** `editor` is `{ dealId, comment }` while the editor is open, with no `comment` for a new one. */
export const useCommentEditorStore = create(() => ({ editor: null }));

export function openCommentEditor(dealId, comment) {
  useCommentEditorStore.setState({ editor: { dealId, comment } });
}

export function closeCommentEditor() {
  useCommentEditorStore.setState({ editor: null });
}

export function buildCommentDraftId(dealId, comment) {
  return `comment:${comment?.id ?? dealId}`;
}
