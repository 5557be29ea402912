import { INSPECTION_RESULTS, type InspectionResult, STATUS_LABELS } from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FieldMessage } from '../../components/form/FieldMessage';
import { STATUS_APPEARANCE } from '../../components/status/statusAppearance';
import { Column, Row } from '../../components/ui/Flex';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { FIXED_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useTheme';

/** Fits the longest label at the default text size. */
const MIN_TILE_WIDTH = 90;

const UNSELECTED_ICONS: Record<InspectionResult, IconName> = {
  safe: 'checkmark-circle-outline',
  unsafe: 'close-circle-outline',
  incomplete: 'construct-outline',
};

interface ResultPickerProps {
  value: InspectionResult | null;
  error: string | undefined;
  onChange: (values: { result: InspectionResult }) => void;
}

export const ResultPicker = memo(function ResultPicker({
  value,
  error,
  onChange,
}: ResultPickerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label="Result" gap="sm" align="stretch" isWrapping>
        {INSPECTION_RESULTS.map((result) => {
          const { tone, icon } = STATUS_APPEARANCE[result];
          const { fill, text } = colors[tone];
          const isSelected = result === value;
          const color = isSelected ? FIXED_COLORS.white : text;
          return (
            <Touchable
              key={result}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange({ result })}
              style={[
                styles.tile,
                { minWidth: MIN_TILE_WIDTH * fontScale },
                isSelected && { backgroundColor: fill, borderColor: fill },
              ]}
            >
              <Icon name={isSelected ? icon : UNSELECTED_ICONS[result]} size={28} color={color} />
              <Text variant="strong" color={color}>
                {STATUS_LABELS[result]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
});

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
