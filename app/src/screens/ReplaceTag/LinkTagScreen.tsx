import { formatTagCode } from '@putlog/domain';
import { type ReactNode, useCallback, useState } from 'react';
import { SearchField } from '../../components/form/SearchField';
import { ListScreen } from '../../components/layout/ListScreen';
import { SCAFFOLD_COLUMNS, ScaffoldRow } from '../../components/scaffold/ScaffoldRow';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { type ScaffoldItem, selectMatchingScaffoldItems, useAppSelector } from '../../store';

/** Chooses the existing scaffold that takes a scanned unassigned tag. */
export default function LinkTagScreen({ route }: ScreenProps<'LinkTag'>): ReactNode {
  const { tagCode } = route.params;
  const { replace } = useNavigate();
  const [query, setQuery] = useState('');
  const items = useAppSelector((state) => selectMatchingScaffoldItems(state, query));
  const selectItem = useCallback(
    ({ scaffold }: ScaffoldItem) =>
      replace({ screen: 'ReplaceTag', params: { scaffoldId: scaffold.id, tagCode } }),
    [replace, tagCode],
  );
  return (
    <ListScreen
      title="Choose the scaffold"
      caption={`For tag ${formatTagCode(tagCode)}`}
      items={items}
      columns={SCAFFOLD_COLUMNS}
      searchQuery={query}
      getKey={({ scaffold }) => scaffold.id}
      renderItem={(item) => <ScaffoldRow item={item} onSelect={selectItem} />}
      emptyContent={
        <EmptyState
          icon="search"
          title="No scaffold matches"
          message="Search by reference, location, project or the old tag’s code."
          action={{
            label: 'Link to new scaffold',
            variant: 'outlined',
            onPress: () => replace({ screen: 'NewScaffold', params: { tagCode } }),
          }}
        />
      }
    >
      <ReadOnlyBanner />
      <SearchField label="Search scaffolds" value={query} onChangeText={setQuery} />
    </ListScreen>
  );
}
