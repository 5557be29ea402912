import {
  type Checklist,
  CHECKLIST_ITEMS,
  CHECKLIST_LABELS,
  createChecklist,
  getUntickedItems,
} from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ChoiceTile } from '../../components/form/ChoiceTile';
import { formatTickedCount } from '../../components/inspection/checklistText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';

/** Fits the longest label at the default text size. */
const MIN_TILE_WIDTH = 140;

interface ChecklistCardProps {
  value: Checklist;
  onChange: (values: { checklist: Checklist }) => void;
}

export const ChecklistCard = memo(function ChecklistCard({
  value,
  onChange,
}: ChecklistCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isComplete = getUntickedItems(value).length === 0;
  return (
    <Card
      icon="list"
      title="Checklist"
      titleDetail={formatTickedCount(value)}
      accessory={
        <Button
          label={isComplete ? 'Clear all' : 'Tick all'}
          variant="outlined"
          size="large"
          style={{ flexGrow: 1 }}
          onPress={() => onChange({ checklist: createChecklist(!isComplete) })}
        />
      }
    >
      <Row gap="sm" align="stretch" isWrapping>
        {CHECKLIST_ITEMS.map((item) => (
          <ChoiceTile
            key={item}
            role="checkbox"
            tone="success"
            label={CHECKLIST_LABELS[item]}
            isChecked={value[item]}
            onPress={() => onChange({ checklist: { ...value, [item]: !value[item] } })}
            style={{
              flexGrow: 1,
              flexBasis: '30%',
              minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 1.8),
            }}
          />
        ))}
      </Row>
    </Card>
  );
});
