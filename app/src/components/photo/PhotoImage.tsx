import { type ReactNode, useState } from 'react';
import { Image, type ImageResizeMode, StyleSheet } from 'react-native';
import { selectIsOnline, useAppSelector } from '../../store';

interface PhotoImageProps {
  uri: string;
  resizeMode: ImageResizeMode;
  /** Shown while there is no image, as when it cannot be fetched offline. */
  fallback: ReactNode;
}

/** Fills its parent. A failed load is tried again when the connection state changes. */
export function PhotoImage({ uri, resizeMode, fallback }: PhotoImageProps): ReactNode {
  const attemptKey = `${String(useAppSelector(selectIsOnline))} ${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  if (uri === '' || failedAttemptKey === attemptKey) return fallback;
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
