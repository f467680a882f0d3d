import { useMemo, useState } from 'react';

/** The open state of a sheet or picker. */
export function useDisclosure(isInitiallyOpen = false) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const actions = useMemo(
    () => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }),
    [],
  );
  return { isOpen, ...actions };
}
