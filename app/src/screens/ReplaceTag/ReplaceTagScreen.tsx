import {
  formatTagCode,
  replaceTagRequestSchema,
  RETIREMENT_REASON_LABELS,
  type Scaffold,
  TAG_RETIREMENT_REASONS,
  type TagRetirementReason,
} from '@putlog/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import * as z from 'zod';
import { FormTextField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { RadioGroup } from '../../components/form/RadioGroup';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useConfirm } from '../../components/overlay/useConfirm';
import { useToast } from '../../components/overlay/useToast';
import { formatCurrentTag } from '../../components/scaffold/formatCurrentTag';
import { getScaffoldHeaderProps } from '../../components/scaffold/getScaffoldHeaderProps';
import { ScaffoldLoader } from '../../components/scaffold/ScaffoldLoader';
import { ScanTagButton } from '../../components/scanner/ScanTagButton';
import { TAG_CODE_INPUT_PROPS } from '../../components/scanner/tagCodeInputProps';
import { getTagErrorFields } from '../../components/tag/getTagErrorFields';
import { Card } from '../../components/ui/Card';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { replaceTag, type ScaffoldItem, useAppDispatch } from '../../store';

const REASON_DESCRIPTIONS: Record<TagRetirementReason, string> = {
  lost: 'It is missing from the scaffold',
  damaged: 'It is torn, faded or will not scan',
  replaced: 'Any other reason',
};

const REASON_OPTIONS = TAG_RETIREMENT_REASONS.map((value) => ({
  value,
  label: RETIREMENT_REASON_LABELS[value],
  description: REASON_DESCRIPTIONS[value],
}));

const { newTagCode, reason } = replaceTagRequestSchema.shape;
const replaceFormSchema = z.object({ newTagCode, reason });
const linkFormSchema = z.object({ newTagCode, reason: reason.default('new') });

function TagReplacementForm({
  item: { scaffold, project },
  tagCode,
}: {
  item: ScaffoldItem;
  tagCode: string | undefined;
}): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { popTo } = useNavigate();
  const { id: scaffoldId, currentTagId } = scaffold;
  const actionLabel = currentTagId ? 'Replace tag' : 'Link tag';

  const form = useSchemaForm<
    z.input<typeof linkFormSchema>,
    z.output<typeof linkFormSchema>,
    Scaffold
  >({
    schema: currentTagId ? replaceFormSchema : linkFormSchema,
    defaultValues: { newTagCode: tagCode ? formatTagCode(tagCode) : '', reason: undefined },
    errorFields: getTagErrorFields('newTagCode'),
    confirmSubmit: (values) =>
      confirm({
        icon: 'swap-horizontal',
        title: currentTagId
          ? `Replace the tag on ${scaffold.ref}?`
          : `Link this tag to ${scaffold.ref}?`,
        subtitle: project.name,
        message: `${currentTagId ? `${formatCurrentTag(scaffold)} will be retired for good.\n` : ''}${formatTagCode(values.newTagCode)} will show this scaffold and its whole history.`,
        confirmLabel: actionLabel,
      }),
    onSubmit: (values) => dispatch(replaceTag({ ...values, scaffoldId, currentTagId })),
    onSuccess: (updatedScaffold) => {
      showToast(`Tag ${formatCurrentTag(updatedScaffold)} is now on ${scaffold.ref}`);
      popTo({ screen: 'ScaffoldDetail', params: { scaffoldId } });
    },
  });

  return (
    <FormScreen
      form={form}
      title={actionLabel}
      {...getScaffoldHeaderProps(project, scaffold)}
      submitLabel="Continue"
    >
      {currentTagId !== null && (
        <Card icon="ban" title="Old tag" titleDetail={formatCurrentTag(scaffold)}>
          <Controller
            control={form.control}
            name="reason"
            render={({ field, fieldState }) => (
              <RadioGroup
                label="Why is it being replaced?"
                options={REASON_OPTIONS}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      )}
      <Card icon="pricetag" title="New tag">
        {tagCode === undefined && (
          <ScanTagButton
            label="Scan new tag"
            onScan={(code) =>
              form.setValue('newTagCode', code, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
        <FormTextField
          form={form}
          name="newTagCode"
          label="New tag code"
          {...TAG_CODE_INPUT_PROPS}
        />
      </Card>
    </FormScreen>
  );
}

export default function ReplaceTagScreen({ route }: ScreenProps<'ReplaceTag'>): ReactNode {
  const { scaffoldId, tagCode } = route.params;
  return (
    <ScaffoldLoader key={scaffoldId} scaffoldId={scaffoldId}>
      {(item) => <TagReplacementForm item={item} tagCode={tagCode} />}
    </ScaffoldLoader>
  );
}
