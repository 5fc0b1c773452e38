import type { ReactNode } from 'react';
import { useOverlaysStore } from '@/stores/overlays';
import { ActionMenuSheet } from './ActionMenuSheet';
import { ConfirmationDialog } from './ConfirmationDialog';

/** Renders the overlays that `showConfirmation` and `showActionMenu` open. */
export function OverlayHost(): ReactNode {
  const confirmation = useOverlaysStore((state) => state.confirmation);
  const menu = useOverlaysStore((state) => state.menu);
  return (
    <>
      {menu && <ActionMenuSheet {...menu} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}
