import { useState } from 'react';

/** Returns `[sheetProps, openSheet]`. `sheetProps` holds the `isOpen` and `onClose` of a `Sheet`. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)];
}
