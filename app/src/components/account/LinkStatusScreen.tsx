import type { ReactNode } from 'react';
import { type FailureCode, selectUser, toFailure, useAppSelector } from '../../store';
import { AuthScreen } from '../layout/AuthScreen';
import { Button, type ButtonProps } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { ExitButton } from './ExitButton';

export type LinkRefusals = Partial<Record<FailureCode, { title: string; subtitle: string }>>;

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
