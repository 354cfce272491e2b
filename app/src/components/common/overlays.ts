import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isFailure?: boolean;
  /** Such as Undo. */
  action?: { label: string; onPress: () => unknown };
}

export interface Question {
  title: string;
  message?: string;
  /** Names what agreeing does. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  /** The root and each open sheet, oldest first. The last one shows the toast and the question. */
  hosts: string[];
}

export const overlays = createStore<Overlays>(() => ({ toast: null, question: null, hosts: [] }));

export function showToast(toast: Toast): void {
  overlays.setState({ toast });
}

export function hideFailure(): void {
  if (overlays.getState().toast?.isFailure) overlays.setState({ toast: null });
}

/** Asks before something that can't be undone. */
export function askFirst(question: Question): Promise<boolean> {
  overlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      overlays.setState({ question: null });
      resolve(agreed);
    };
    overlays.setState({ question: { ...question, answer } });
  });
}
