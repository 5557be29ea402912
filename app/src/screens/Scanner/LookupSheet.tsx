import { formatTagCode } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Sheet } from '../../components/overlay/Sheet';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { LOOKUP_FAILURE_MESSAGES } from './lookupFailureMessages';
import { UnassignedTagActions } from './UnassignedTagActions';
import type { LookupState } from './useTagLookup';

export function LookupSheet({
  state,
  onClose,
}: {
  state: LookupState;
  onClose: () => void;
}): ReactNode {
  if (state.status === 'idle' || state.status === 'busy') return null;
  const scanAnotherButton = <Button label="Scan another" variant="text" onPress={onClose} />;

  if (state.status === 'unassigned') {
    return (
      <Sheet
        isOpen
        icon="pricetag"
        title={`Tag ${formatTagCode(state.tagCode)}`}
        subtitle="Not linked to a scaffold yet"
        onClose={onClose}
      >
        <UnassignedTagActions tagCode={state.tagCode} />
        {scanAnotherButton}
      </Sheet>
    );
  }
  const { icon, tone, title, message } = LOOKUP_FAILURE_MESSAGES[state.status];
  return (
    <Sheet isOpen icon={icon} tone={tone} title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        label="Find scaffold"
        icon="search"
        variant="outlined"
        size="large"
        to={{ screen: 'Search' }}
      />
      {scanAnotherButton}
    </Sheet>
  );
}
