import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Flex';
import { useNavigate } from '../../navigation/useNavigate';

export function SavedActions({ scaffoldId }: { scaffoldId: string }): ReactNode {
  const { popTo } = useNavigate();
  return (
    <Row gap="sm" isWrapping>
      <Button
        label="Done"
        variant="outlined"
        size="large"
        isExpanded
        onPress={() => popTo({ screen: 'ScaffoldDetail', params: { scaffoldId } })}
      />
      <Button
        label="Scan next tag"
        icon="scan"
        variant="accent"
        size="large"
        isExpanded
        onPress={() => popTo({ screen: 'Scanner' })}
      />
    </Row>
  );
}
