import { formatCoordinates } from '@putlog/domain';
import type { ReactNode } from 'react';
import { FormTextField } from '../../components/form/FormField';
import { useToast } from '../../components/overlay/useToast';
import { Button } from '../../components/ui/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import type { ProjectForm } from './projectFormSchema';

const FAILURE_MESSAGES = {
  denied: 'Location access is off. Paste coordinates from a map instead.',
  unavailable: 'Your location could not be found. Paste coordinates from a map instead.',
};

export function PinField({ form }: { form: ProjectForm }): ReactNode {
  const { locationProvider } = usePlatformServices();
  const showToast = useToast();
  const [fillCurrentLocation, isLocating] = useAsyncAction(async () => {
    const location = await locationProvider.getCurrentPosition();
    if (location.status !== 'found') showToast(FAILURE_MESSAGES[location.status], 'danger');
    else
      form.setValue('pin', formatCoordinates(location.position) ?? '', {
        shouldDirty: true,
        shouldValidate: true,
      });
  });
  return (
    <>
      <FormTextField
        form={form}
        name="pin"
        label="Pin"
        isOptional
        hint="Paste coordinates from a map, or use your location on site."
        autoCorrect={false}
      />
      <Button
        label="Use my location"
        icon="locate"
        variant="outlined"
        isLoading={isLocating}
        onPress={fillCurrentLocation}
        style={{ alignSelf: 'flex-start' }}
      />
    </>
  );
}
