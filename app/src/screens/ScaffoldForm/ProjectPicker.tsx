import { formatCount } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { FieldMessage } from '../../components/form/FieldMessage';
import { RadioGroup } from '../../components/form/RadioGroup';
import { SearchField } from '../../components/form/SearchField';
import { formatAddressLine } from '../../components/project/formatAddressLine';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { selectMatchingProjects, selectProject, useAppSelector } from '../../store';

const MAX_OPTION_COUNT = 5;

interface ProjectPickerProps {
  value: string;
  error: string | undefined;
  onChange: (projectId: string) => void;
}

/** Lists the active projects until one is chosen, and then collapses to that project. */
export function ProjectPicker({ value, error, onChange }: ProjectPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const project = useAppSelector((state) => selectProject(state, value));
  const matches = useAppSelector((state) => selectMatchingProjects(state, query)).filter(
    ({ archived }) => !archived,
  );
  const hiddenCount = matches.length - MAX_OPTION_COUNT;

  if (project && !project.archived) {
    return (
      <RowGroup>
        <ListRow
          icon="business"
          title={project.name}
          subtitle={formatAddressLine(project.address)}
          trailing={
            <Button
              label="Change"
              accessibilityLabel="Change project"
              variant="text"
              onPress={() => onChange('')}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <Card icon="business" title="Project">
      {(hiddenCount > 0 || query !== '') && (
        <SearchField label="Search projects" value={query} onChangeText={setQuery} />
      )}
      <RadioGroup
        label="Project"
        isLabelHidden
        options={matches.slice(0, MAX_OPTION_COUNT).map(({ id, name, address }) => ({
          value: id,
          label: name,
          description: formatAddressLine(address) || undefined,
        }))}
        value={value}
        error={error}
        onChange={onChange}
      />
      {matches.length === 0 && <FieldMessage hint="No active projects match." />}
      {hiddenCount > 0 && (
        <FieldMessage hint={`Search to find ${formatCount(hiddenCount, 'more project')}.`} />
      )}
    </Card>
  );
}
