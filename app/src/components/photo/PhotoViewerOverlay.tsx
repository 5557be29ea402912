import { usePreventRemove } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Overlay } from '../overlay/Overlay';
import { PhotoViewer } from './PhotoViewer';

/** The viewer looks like a screen, so the browser's Back closes it and not the screen beneath. */
export function PhotoViewerOverlay(props: ComponentProps<typeof PhotoViewer>): ReactNode {
  usePreventRemove(true, props.onClose);
  return (
    <Overlay accessibilityLabel="Photo viewer" onClose={props.onClose}>
      <PhotoViewer {...props} />
    </Overlay>
  );
}
