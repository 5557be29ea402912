import { type ReactNode, useState } from 'react';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import type { DraftValues } from '../../store';
import type { InspectionFormState } from './useInspectionForm';

type TextFieldName = Exclude<keyof DraftValues, 'result' | 'resultContext' | 'checklist'>;

export function NotesCard({ form }: { form: InspectionFormState }): ReactNode {
  const { values } = form.draft;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasActionFields =
    isExpanded ||
    (values.result ?? 'safe') !== 'safe' ||
    values.actionTaken !== '' ||
    values.furtherAction !== '';

  function getFieldProps(name: TextFieldName): Partial<TextFieldProps> {
    return {
      value: values[name],
      error: form.getFieldError(name),
      onChangeText: (text) => {
        if (hasActionFields) setIsExpanded(true);
        form.updateValues({ [name]: text });
      },
    };
  }

  return (
    <Card icon="document-text" title="Notes" titleDetail="shown on the report">
      <TextField
        label="Comments"
        placeholder="Defects, and anything else you noticed"
        multiline
        {...getFieldProps('comments')}
      />
      {hasActionFields ? (
        <>
          <TextField label="Action taken" isOptional multiline {...getFieldProps('actionTaken')} />
          <TextField
            label="Further action needed"
            isOptional
            multiline
            {...getFieldProps('furtherAction')}
          />
        </>
      ) : (
        <Button
          label="Add action taken or needed"
          icon="add"
          variant="text"
          size="large"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
