import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button, type Action } from './Button';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { useSheetAction } from './useSheetAction';

export interface ActionSheetItem extends Action {
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetProps {
  message?: string;
  /** The chosen action's `onPress` runs after `onClose`, once the sheet has left the screen. */
  actions: readonly ActionSheetItem[];
}

export function ActionSheet({ message, actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);
  return (
    <BottomSheet
      {...sheetProps}
      onClosed={runPendingAction}
      footer={<Button label="Cancel" variant="outline" onPress={sheetProps.onClose} />}
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      <View>
        {actions.map(({ label, description, icon, isDestructive, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            icon={icon}
            tone={isDestructive ? 'danger' : 'primary'}
            titleColor={isDestructive ? 'danger' : 'text'}
            hasChevron={false}
            onPress={() => closeThenRun(onPress)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
