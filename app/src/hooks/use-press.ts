import { useRef, useState } from 'react';

import { showToast } from '@/components/common/overlays';

import { useExplain } from './use-translate';

/** Runs a tap's handler. While its promise is pending, further taps do nothing, and a failure shows as a toast. */
export function usePress(onPress: () => unknown): { press: () => void; pending: boolean } {
  const explain = useExplain();
  const [pending, setPending] = useState(false);
  const isRunning = useRef(false);

  async function press(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = onPress();
      if (result instanceof Promise) {
        setPending(true);
        await result;
      }
    } catch (error) {
      showToast({ message: explain(error), isFailure: true });
    } finally {
      isRunning.current = false;
      setPending(false);
    }
  }
  return { press: () => void press(), pending };
}
