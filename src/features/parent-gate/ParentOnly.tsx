import { useEffect, useState, type PropsWithChildren } from 'react';

import { navigateBack } from '@/core/ui/Header';
import { Screen } from '@/core/ui/Screen';

import { requireParent } from './gateStore';

/** Guards a whole screen, however it was opened. Closing the gate navigates back. */
export function ParentOnly({ children }: PropsWithChildren) {
  const [isSolved, setIsSolved] = useState(false);

  useEffect(() => {
    let isMounted = true;
    void requireParent().then((isParent) => {
      if (!isMounted) return;
      if (isParent) setIsSolved(true);
      else navigateBack();
    });
    return () => {
      isMounted = false;
    };
  }, []);

  return isSolved ? children : <Screen />;
}
