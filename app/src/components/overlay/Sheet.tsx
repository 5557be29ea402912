import type { ReactNode } from 'react';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Its children are mounted only while `isOpen`, outside the screen's own React contexts. */
export function Sheet({ isOpen, ...panelProps }: SheetPanelProps & { isOpen: boolean }): ReactNode {
  return (
    isOpen && (
      <Overlay accessibilityLabel={panelProps.title} onClose={panelProps.onClose}>
        <SheetPanel {...panelProps} />
      </Overlay>
    )
  );
}
