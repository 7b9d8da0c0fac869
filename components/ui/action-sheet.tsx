import { BottomSheet, type SheetProps } from './bottom-sheet';
import { RowGroup } from './row-group';
import { SettingsRow, type RowContentProps } from './settings-row';

export type SheetAction = RowContentProps & { onPress: () => void; isDestructive?: boolean };

type ActionSheetProps = SheetProps & { actions: SheetAction[] };

/** An overflow or long-press menu. It closes when an action is pressed. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <SettingsRow
            key={action.title}
            {...action}
            role="menuitem"
            hasChevron={false}
            onPress={() => {
              sheetProps.onDismiss();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
