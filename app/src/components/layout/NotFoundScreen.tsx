import type { ReactNode } from 'react';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      screenTitle="Not found"
      icon="compass-outline"
      title="There is nothing at this address"
      message="Check that you copied the whole link, and that it belongs to your company."
    />
  );
}
