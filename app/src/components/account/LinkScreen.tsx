import type { ReactNode } from 'react';
import { type FailureCode, selectUser, toFailure, useAppSelector } from '../../store';
import { AuthScreen } from '../layout/AuthScreen';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

interface Heading {
  title: string;
  subtitle: string;
}

export type LinkRefusals = Partial<Record<FailureCode, Heading>>;

function ExitButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  return useAppSelector(selectUser) ? (
    <Button label="Go to Dashboard" variant={variant} to={{ screen: 'Dashboard' }} />
  ) : (
    <Button label="Go to sign in" variant={variant} to={{ screen: 'SignIn' }} />
  );
}

/** The form of a usable invite or reset link, which may open while someone is signed in. */
export function LinkFormScreen({
  email,
  children,
  ...heading
}: Heading & { email: string; children: ReactNode }): ReactNode {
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

interface LinkStatusScreenProps {
  title: string;
  /** Undefined while the link is being checked. */
  error: unknown;
  refusals: LinkRefusals;
  /** Offered to a signed-out user after a refusal. */
  renewalAction?: ButtonProps;
  onRetry: () => unknown;
}

/** A link that is being checked, could not be checked, or was refused. */
export function LinkStatusScreen({
  title,
  error,
  refusals,
  renewalAction,
  onRetry,
}: LinkStatusScreenProps): ReactNode {
  const action = useAppSelector(selectUser) ? undefined : renewalAction;
  const refusal = error === undefined ? undefined : refusals[toFailure(error).code];
  if (refusal) {
    return (
      <AuthScreen {...refusal}>
        {action && <Button size="large" {...action} />}
        <ExitButton variant={action ? 'text' : 'filled'} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={title}>
      {error === undefined ? (
        <Skeleton rowCount={3} isInline />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
      <ExitButton variant="text" />
    </AuthScreen>
  );
}
