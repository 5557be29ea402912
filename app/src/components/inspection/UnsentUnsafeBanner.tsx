import type { ReactNode } from 'react';
import { selectHasUnsentUnsafeResult, useAppSelector } from '../../store';
import { Banner } from '../ui/Banner';

export function UnsentUnsafeBanner({ scaffoldId }: { scaffoldId: string }): ReactNode {
  const isUnsent = useAppSelector((state) => selectHasUnsentUnsafeResult(state, scaffoldId));
  return (
    isUnsent && (
      <Banner
        tone="danger"
        icon="call"
        title="The office has not been told yet"
        message="Close the scaffold and phone them."
      />
    )
  );
}
