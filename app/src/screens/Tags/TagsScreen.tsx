import { formatCount, TAG_STATES } from '@putlog/domain';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { SearchField } from '../../components/form/SearchField';
import type { HeaderAction } from '../../components/layout/headerProps';
import { ListScreen } from '../../components/layout/ListScreen';
import { Sheet } from '../../components/overlay/Sheet';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { SyncBanner } from '../../components/status/SyncBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FilterChips, type FilterOption } from '../../components/ui/FilterChips';
import { Row } from '../../components/ui/Flex';
import { useConnectionGuard } from '../../hooks/useConnectionGuard';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import {
  selectTag,
  selectUnassignedTagCount,
  selectWriteAccess,
  useAppSelector,
} from '../../store';
import { GenerateTagsSheet } from './GenerateTagsSheet';
import { PrintTagsForm } from './PrintTagsForm';
import { TagDetailSheet } from './TagDetailSheet';
import { TAG_COLUMNS, TagRow } from './TagRow';
import { selectMatchingTags, type TagFilter } from './tagSelectors';
import { TagsEmptyState } from './TagsEmptyState';
import { TAG_STATE_BADGES } from './tagStateBadges';

const ORDER_ACTION: HeaderAction = {
  label: 'Order tags',
  icon: 'cube-outline',
  to: { screen: 'TagOrders' },
};

export default function TagsScreen(): ReactNode {
  const isWide = useIsWideLayout();
  const requireConnection = useConnectionGuard();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TagFilter>('all');
  const [openSheet, setOpenSheet] = useState<'print' | 'generate'>();
  const [openCode, setOpenCode] = useState<string>();
  const deferredQuery = useDeferredValue(query.trim());
  const tagsByFilter = useAppSelector((state) => selectMatchingTags(state, deferredQuery));
  const openTag = useAppSelector((state) => (openCode ? selectTag(state, openCode) : undefined));
  const unassignedCount = useAppSelector(selectUnassignedTagCount);
  const { isAllowed } = useAppSelector(selectWriteAccess);

  const closeSheet = (): void => setOpenSheet(undefined);
  const unassignedLabel = formatCount(unassignedCount, 'spare tag');
  const generateAction: HeaderAction = {
    label: 'Generate tags',
    icon: 'add',
    variant: 'outlined',
    isDisabled: !isAllowed,
    onPress: () => requireConnection('Generating tags', () => setOpenSheet('generate')),
  };
  const printAction: HeaderAction = {
    label: 'Print tags',
    icon: 'print-outline',
    variant: 'filled',
    isDisabled: unassignedCount === 0,
    onPress: () => setOpenSheet('print'),
  };
  const filterOptions: FilterOption<TagFilter>[] = [
    { value: 'all', label: 'All' },
    ...TAG_STATES.map((value) => ({
      value,
      label: TAG_STATE_BADGES[value].label,
      count: tagsByFilter[value].length,
    })),
  ];

  return (
    <ListScreen
      title="Tags"
      caption={unassignedLabel}
      actions={isWide ? [ORDER_ACTION, generateAction, printAction] : []}
      columns={TAG_COLUMNS}
      items={tagsByFilter[filter]}
      searchQuery={query}
      getKey={({ code }) => code}
      renderItem={(tag) => <TagRow tag={tag} onOpen={setOpenCode} />}
      emptyContent={
        <TagsEmptyState
          filter={filter}
          isSearching={deferredQuery !== ''}
          generateAction={generateAction}
          onClearSearch={() => setQuery('')}
        />
      }
    >
      <SyncBanner />
      <ReadOnlyBanner />
      {!isWide && (
        <>
          <Row gap="sm" isWrapping>
            <Button {...printAction} isExpanded />
            <Button {...generateAction} isExpanded />
          </Row>
          <Banner
            icon="cube-outline"
            title="No printer?"
            action={{ ...ORDER_ACTION, icon: undefined }}
          />
        </>
      )}
      <SearchField label="Search code or scaffold" value={query} onChangeText={setQuery} />
      <FilterChips
        accessibilityLabel="Tag state"
        options={filterOptions}
        value={filter}
        onChange={setFilter}
        isScrollable={!isWide}
      />
      <Sheet
        isOpen={openSheet === 'print'}
        icon="print"
        title="Print tags"
        subtitle={`${unassignedLabel}, including any already printed or ordered.`}
        onClose={closeSheet}
      >
        <PrintTagsForm onDelivered={closeSheet} />
      </Sheet>
      {openSheet === 'generate' && <GenerateTagsSheet onClose={closeSheet} />}
      {openTag && <TagDetailSheet tag={openTag} onClose={() => setOpenCode(undefined)} />}
    </ListScreen>
  );
}
