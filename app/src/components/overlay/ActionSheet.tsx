import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Sheet } from './Sheet';
import type { SheetPanelProps } from './SheetPanel';

export interface SheetAction extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetPanelProps, 'children'> {
  isOpen: boolean;
  /** False entries are left out. */
  actions: readonly (SheetAction | false)[];
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.menu}>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.title}
              {...action}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -SPACING.md } });
