import type { EmptyStateProps } from '../../components/ui/EmptyState';
import type { LookupFailure } from './useTagLookup';

export const LOOKUP_FAILURE_MESSAGES: Record<LookupFailure, EmptyStateProps> = {
  notRecognised: {
    icon: 'help-circle',
    tone: 'danger',
    title: 'Tag not recognised',
    message:
      'This is not one of your company’s tags. Check the code, or find the scaffold by its reference.',
  },
  offline: {
    icon: 'cloud-offline',
    title: 'Connect to look up this tag',
    message:
      'It is not among the tags saved on this device. You can still find the scaffold by its reference.',
  },
  failed: {
    icon: 'warning',
    tone: 'danger',
    title: 'This tag could not be looked up',
    message:
      'Something went wrong at our end. Try again in a moment, or find the scaffold by its reference.',
  },
};
