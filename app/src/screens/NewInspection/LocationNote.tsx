import type { ReactNode } from 'react';
import { Row } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { LocationResult } from '../../platform/device';

function describeLocation(location: LocationResult | null): string {
  if (!location) return 'Finding your location. You can save without it.';
  if (location.status === 'found')
    return `Location found, within ${Math.ceil(location.position.accuracyMetres)} m`;
  return `${location.status === 'denied' ? 'Location access is off' : 'Location not found'}, so this will save without coordinates.`;
}

export function LocationNote({ location }: { location: LocationResult | null }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={location?.status === 'found' ? 'location' : 'location-outline'} size={18} />
      <Text variant="label" tone="neutral">
        {describeLocation(location)}
      </Text>
    </Row>
  );
}
