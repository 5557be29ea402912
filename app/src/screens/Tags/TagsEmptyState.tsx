import type { ReactNode } from 'react';
import type { ButtonProps } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import type { TagFilter } from './tagSelectors';

interface TagsEmptyStateProps {
  filter: TagFilter;
  isSearching: boolean;
  generateAction: ButtonProps;
  onClearSearch: () => void;
}

export function TagsEmptyState({
  filter,
  isSearching,
  generateAction,
  onClearSearch,
}: TagsEmptyStateProps): ReactNode {
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title="No matching tags"
        message="Try part of the code, a scaffold reference or a project name."
        action={{ label: 'Clear search', variant: 'outlined', onPress: onClearSearch }}
      />
    );
  }
  if (filter === 'linked') {
    return (
      <EmptyState
        icon="link"
        title="No linked tags"
        message="Fix a spare tag to a scaffold, then scan it to link the two."
        action={{ label: 'Scan a tag', to: { screen: 'Scanner' } }}
      />
    );
  }
  if (filter === 'retired') {
    return (
      <EmptyState
        icon="ban"
        tone="neutral"
        title="No retired tags"
        message="When you replace a lost or damaged tag, the old one is listed here."
      />
    );
  }
  return (
    <EmptyState
      icon="pricetags"
      title="No spare tags"
      message="Generate some more for your next scaffolds."
      action={generateAction}
    />
  );
}
