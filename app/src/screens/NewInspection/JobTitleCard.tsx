import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { Card } from '../../components/ui/Card';
import { selectUser, selectWasJobTitleAsked, useAppSelector } from '../../store';
import type { InspectionFormState } from './useInspectionForm';

/** Appears on the first inspection of a user who has no job title. */
export function JobTitleCard({ form }: { form: InspectionFormState }): ReactNode {
  const shouldAsk = useAppSelector(
    (state) => !selectUser(state)?.jobTitle && !selectWasJobTitleAsked(state),
  );
  return (
    shouldAsk && (
      <Card>
        <TextField
          label="Your job title"
          isOptional
          hint="Asked once, for your reports."
          autoComplete="organization-title"
          value={form.draft.values.inspectorJobTitle}
          error={form.getFieldError('inspectorJobTitle')}
          onChangeText={(inspectorJobTitle) => form.updateValues({ inspectorJobTitle })}
        />
      </Card>
    )
  );
}
