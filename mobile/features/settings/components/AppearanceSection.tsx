import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SAVE_FAILED_MESSAGE } from '@/hooks/useCommit';
import { buildOptions } from '@/lib/options';
import {
  type Appearance,
  saveAppearance,
  selectAppearance,
  useAppDispatch,
  useAppSelector,
} from '@/store';

const appearanceOptions = buildOptions({ system: 'System', light: 'Light', dark: 'Dark' });

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const changeAppearance = useAsyncAction(
    (value: Appearance) => dispatch(saveAppearance(value)),
    SAVE_FAILED_MESSAGE,
  );

  return (
    <View className="mt-1 gap-2">
      <Text variant="overline" role="heading">
        Appearance
      </Text>
      <SegmentedControl
        label="Appearance"
        options={appearanceOptions}
        value={appearance}
        onChange={changeAppearance.run}
      />
    </View>
  );
}
