import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';

/** Unlike the library's own mock, renders its children only while presented, and in a portal. */
export function FakeBottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  return isPresented ? <Portal>{children}</Portal> : null;
}
