import {
  createTagOrderRequestSchema,
  formatCount,
  formatNumber,
  MAX_TAG_BATCH_SIZE,
} from '@putlog/domain';
import type { ReactNode } from 'react';
import { FormNumberField, FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useUnsavedChangesGuard } from '../../components/form/useUnsavedChangesGuard';
import { useToast } from '../../components/overlay/useToast';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useCreateTagOrderMutation } from '../../services/api/tagOrdersApi';

const DEFAULT_QUANTITY = 50;

export function TagOrderForm({ onOrdered }: { onOrdered: (orderId: string) => void }): ReactNode {
  const showToast = useToast();
  const [createTagOrder] = useCreateTagOrderMutation();
  const form = useSchemaForm({
    schema: createTagOrderRequestSchema,
    defaultValues: { quantity: DEFAULT_QUANTITY, deliveryAddress: '' },
    onSubmit: async (request) => {
      const { id, quantity } = await createTagOrder(request).unwrap();
      showToast(`${formatCount(quantity, 'tag')} ordered`);
      onOrdered(id);
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <Card title="New order" icon="pricetags">
      <Text tone="neutral">Tags arrive printed with your company name, ready to scan.</Text>
      <FormNumberField
        form={form}
        name="quantity"
        label="Number of tags"
        hint={`Up to ${formatNumber(MAX_TAG_BATCH_SIZE)} in one order`}
      />
      <FormTextField
        form={form}
        name="deliveryAddress"
        label="Delivery address"
        placeholder="Name, street, town and postcode"
        autoComplete="street-address"
        multiline
      />
      <SubmitButton form={form} label="Order tags" />
    </Card>
  );
}
