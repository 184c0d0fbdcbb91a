import { create } from 'zustand';

export const useSheetStore = create(() => ({ openCount: 0 }));

function changeOpenCount(delta) {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet() {
  changeOpenCount(1);
  return () => changeOpenCount(-1);
}
