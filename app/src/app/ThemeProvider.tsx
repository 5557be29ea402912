import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { selectAppearance, useAppSelector } from '../store';
import { ColorSchemeContext } from '../theme/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ColorSchemeContext>
  );
}
