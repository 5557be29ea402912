import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';

/** Sets the title of the current route, which the browser shows on its tab. */
export function useScreenTitle(title: string): void {
  const navigation = useNavigation();
  // setOptions renders the navigator again, which a transition leaves until after the paint.
  useEffect(() => startTransition(() => navigation.setOptions({ title })), [navigation, title]);
}
