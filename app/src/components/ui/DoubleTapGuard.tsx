import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Flex';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Keeps the second tap of a double tap from pressing controls that the first tap has mounted. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" style={isBlocking && styles.blocking}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
