import { Component, type ReactElement, type ReactNode, Suspense } from 'react';
import { Screen } from '../components/layout/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { Skeleton } from '../components/ui/Skeleton';
import { ScreenStoreProvider } from './ScreenStoreProvider';

interface ScreenBoundaryState {
  hasError: boolean;
}

/** Covers a screen while its code loads, and keeps a render error from unmounting the app. */
class ScreenBoundary extends Component<{ children: ReactNode }, ScreenBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ScreenBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return (
        <Screen title="Something went wrong">
          <EmptyState
            icon="warning-outline"
            tone="neutral"
            title="This screen could not open"
            message="Close Putlog and open it again, or reload the page. Your saved inspections are not affected."
          />
        </Screen>
      );
    }
    return (
      <Suspense
        fallback={
          <Screen title="Loading" leading="logo">
            <Skeleton />
          </Screen>
        }
      >
        {this.props.children}
      </Suspense>
    );
  }
}

export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenStoreProvider>
      <ScreenBoundary>{children}</ScreenBoundary>
    </ScreenStoreProvider>
  );
}
