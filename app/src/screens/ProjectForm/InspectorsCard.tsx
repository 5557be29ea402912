import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceTile } from '../../components/form/ChoiceTile';
import { FieldMessage } from '../../components/form/FieldMessage';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { Skeleton } from '../../components/ui/Skeleton';
import { useGetMembersQuery } from '../../services/api/membersApi';
import type { ProjectForm } from './projectFormSchema';

export function InspectorsCard({ form }: { form: ProjectForm }): ReactNode {
  const { data: members, isLoading, isError, refetch } = useGetMembersQuery(undefined);
  const { field, fieldState } = useController({ control: form.control, name: 'inspectorIds' });
  const { value: selectedIds = [], onChange } = field;
  const inspectors = members?.filter(({ role, active }) => role === 'inspector' && active);
  return (
    <Card icon="people" title="Inspectors">
      {isLoading && <Skeleton rowCount={1} isInline />}
      {isError && (
        <Banner
          tone="neutral"
          title="Your team could not be loaded"
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      {inspectors?.map(({ id, name, email }) => {
        const isChecked = selectedIds.includes(id);
        return (
          <ChoiceTile
            key={id}
            role="checkbox"
            label={name}
            description={email}
            isChecked={isChecked}
            onPress={() =>
              onChange(
                isChecked
                  ? selectedIds.filter((selectedId) => selectedId !== id)
                  : [...selectedIds, id],
              )
            }
          />
        );
      })}
      <FieldMessage
        error={fieldState.error?.message}
        hint={
          inspectors?.length === 0
            ? 'Invite inspectors from Team, then choose here who gets this project’s alerts.'
            : 'They get this project’s alerts, as managers do. With none chosen, every inspector does. Anyone can inspect.'
        }
      />
    </Card>
  );
}
