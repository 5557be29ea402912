import type { ReactNode } from 'react';
import { selectUser, useAppSelector } from '../../store';
import { AuthScreen, type AuthScreenProps } from '../layout/AuthScreen';
import { Banner } from '../ui/Banner';
import { ExitButton } from './ExitButton';

/** The form of a usable invite or reset link, which may open while someone is signed in. */
export function LinkFormScreen({
  email,
  children,
  ...heading
}: AuthScreenProps & { email: string }): ReactNode {
  const user = useAppSelector(selectUser);
  return (
    <AuthScreen {...heading}>
      {user && user.email !== email && (
        <Banner
          title={`You are signed in as ${user.email}`}
          message="If you continue, that account is signed out on this device."
        />
      )}
      {children}
      <ExitButton variant="text" />
    </AuthScreen>
  );
}
