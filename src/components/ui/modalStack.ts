import { create } from 'zustand';

interface OpenModal {
  id: string;
  dismiss: () => void;
}

/** The open sheets and dialogs, the topmost last. */
export const useModalStack = create<{ modals: OpenModal[] }>(() => ({ modals: [] }));

/** Returns a function that removes `modal` again. */
export function registerModal(modal: OpenModal): () => void {
  useModalStack.setState(({ modals }) => ({ modals: [...modals, modal] }));
  return () => useModalStack.setState(({ modals }) => ({ modals: modals.filter((other) => other !== modal) }));
}

export function dismissModals(): void {
  for (const modal of useModalStack.getState().modals) modal.dismiss();
}
