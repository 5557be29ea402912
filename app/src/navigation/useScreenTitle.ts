import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the title of the current route, which the browser shows on its tab. */
export function useScreenTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
