import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Overlay } from '../overlay/Overlay';
import { PhotoViewer } from './PhotoViewer';

/** The viewer looks like a screen, so the browser's Back closes it and not the screen beneath. */
export function PhotoViewerOverlay(props: ComponentProps<typeof PhotoViewer>): ReactNode {
  usePreventRemove(useIsFocused() && Platform.OS === 'web', props.onClose);
  return (
    <Overlay accessibilityLabel="Photo viewer" onClose={props.onClose}>
      <PhotoViewer {...props} />
    </Overlay>
  );
}
