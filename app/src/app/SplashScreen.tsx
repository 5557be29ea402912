import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../components/brand/Logo';
import { Button } from '../components/ui/Button';
import { Column } from '../components/ui/Flex';
import { Text } from '../components/ui/Text';
import { restoreSession, useAppDispatch } from '../store';
import { FIXED_COLORS } from '../theme/colors';
import { SPACING } from '../theme/tokens';

/** Shown while the stored session is read, and when that read fails. */
export function SplashScreen({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Column flex={1} align="center" justify="center" gap="xl" style={styles.screen}>
      <Logo size={96} />
      {hasFailed && (
        <>
          <Text role="alert" color={FIXED_COLORS.white} isCentered>
            Putlog could not read this device’s storage. Nothing has been deleted.
          </Text>
          <Button label="Try again" onPress={() => void dispatch(restoreSession())} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { padding: SPACING.xl, backgroundColor: FIXED_COLORS.header },
});
