import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Column } from '../ui/Flex';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { type RefreshOptions, useRefreshControl } from './useRefreshControl';
import { useScreenLayout } from './useScreenLayout';

interface ScreenProps extends ScreenFrameProps, RefreshOptions {
  scrollViewRef?: Ref<ScrollView>;
  /** A change replaces the content, which then starts at the top. */
  contentKey?: string;
}

/** A screen whose children scroll in one spaced column. */
export function Screen({
  children,
  onRefresh,
  scrollViewRef,
  contentKey,
  ...frameProps
}: ScreenProps): ReactNode {
  const isWide = useIsWideLayout();
  const { contentStyle } = useScreenLayout(frameProps);
  const refreshControl = useRefreshControl({ onRefresh });
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        key={contentKey}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      >
        <Column gap={isWide ? 'lg' : 'md'}>{children}</Column>
      </ScrollView>
    </ScreenFrame>
  );
}
