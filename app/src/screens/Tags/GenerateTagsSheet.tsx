import {
  createTagBatchRequestSchema,
  FIRST_TAG_BATCH_SIZE,
  formatCount,
  formatNumber,
  MAX_TAG_BATCH_SIZE,
  type TagBatch,
} from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { FormNumberField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Sheet } from '../../components/overlay/Sheet';
import { createTagBatch, useAppDispatch } from '../../store';
import { PrintTagsForm } from './PrintTagsForm';

function QuantityForm({ onGenerated }: { onGenerated: (batch: TagBatch) => void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useSchemaForm({
    schema: createTagBatchRequestSchema,
    defaultValues: { quantity: FIRST_TAG_BATCH_SIZE },
    onSubmit: async ({ quantity }) => onGenerated(await dispatch(createTagBatch(quantity))),
  });
  return (
    <>
      <FormNumberField
        form={form}
        name="quantity"
        label="Number of tags"
        hint={`Up to ${formatNumber(MAX_TAG_BATCH_SIZE)} at a time.`}
        selectTextOnFocus
      />
      <SubmitButton form={form} label="Generate" />
    </>
  );
}

/** Asks for a quantity, then offers to print the new batch. */
export function GenerateTagsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [batch, setBatch] = useState<TagBatch>();
  return batch ? (
    <Sheet
      isOpen
      icon="print"
      title={`${formatCount(batch.tags.length, 'new tag')} ready`}
      subtitle="Print now, or later with your other spare tags."
      onClose={onClose}
    >
      <PrintTagsForm batchId={batch.id} onDelivered={onClose} />
    </Sheet>
  ) : (
    <Sheet
      isOpen
      icon="pricetags"
      title="Generate tags"
      subtitle="New codes for you to print."
      onClose={onClose}
    >
      <QuantityForm onGenerated={setBatch} />
    </Sheet>
  );
}
