import type { ReactNode } from 'react';
import { Screen } from '../layout/Screen';
import type { ScreenFrameProps } from '../layout/ScreenFrame';
import { ReadOnlyBanner } from '../status/SubscriptionBanner';
import { FormFooter } from './FormFooter';
import type { FormStatus } from './useSchemaForm';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface FormScreenProps extends Omit<ScreenFrameProps, 'footer'> {
  form: FormStatus;
  submitLabel: string;
  isAllowedWhileReadOnly?: boolean;
}

/** Titled cards over a fixed Save bar, with the read-only notice and the unsaved-changes guard. */
export function FormScreen({
  form,
  submitLabel,
  isAllowedWhileReadOnly = false,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <Screen
      leading="close"
      {...screenProps}
      footer={<FormFooter form={form} submitLabel={submitLabel} />}
    >
      {!isAllowedWhileReadOnly && <ReadOnlyBanner />}
      {children}
    </Screen>
  );
}
