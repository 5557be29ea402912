import { type Role, ROLE_LABELS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { RadioGroup } from '../../components/form/RadioGroup';

const ROLE_OPTIONS = [
  {
    value: 'inspector',
    label: ROLE_LABELS.inspector,
    description: 'Inspects, adds scaffolds and replaces tags',
  },
  {
    value: 'manager',
    label: ROLE_LABELS.manager,
    description: 'Also runs projects, the team and billing',
  },
] as const;

export function RoleField(props: { value: Role; onChange: (role: Role) => void }): ReactNode {
  return <RadioGroup label="Role" options={ROLE_OPTIONS} {...props} />;
}
