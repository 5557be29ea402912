import type { ReactNode } from 'react';
import { selectUser, useAppSelector } from '../../store';
import { Button, type ButtonProps } from '../ui/Button';

export function ExitButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  return useAppSelector(selectUser) ? (
    <Button label="Go to Dashboard" variant={variant} to={{ screen: 'Dashboard' }} />
  ) : (
    <Button label="Go to sign in" variant={variant} to={{ screen: 'SignIn' }} />
  );
}
