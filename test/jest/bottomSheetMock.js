// The library opens and closes a sheet from native layout events, which Jest does not produce, and
// its own mock renders every sheet permanently. This one renders a sheet while it is presented.
import { useImperativeHandle, useState } from 'react';

export { View as BottomSheetBackdrop, ScrollView as BottomSheetScrollView } from 'react-native';

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented && children;
}
