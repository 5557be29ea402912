import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Column } from '../ui/Flex';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { type RefreshOptions, useRefreshControl } from './useRefreshControl';
import { useScreenLayout } from './useScreenLayout';

interface ScreenProps extends ScreenFrameProps, RefreshOptions {
  scrollViewRef?: Ref<ScrollView>;
}

/** A screen whose children scroll in one spaced column. */
export function Screen({
  children,
  onRefresh,
  scrollViewRef,
  ...frameProps
}: ScreenProps): ReactNode {
  const isWide = useIsWideLayout();
  const { contentStyle } = useScreenLayout(frameProps);
  const refreshControl = useRefreshControl({ onRefresh });
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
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
