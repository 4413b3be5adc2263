import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './interactions';

export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressButton(`${label},`);
  const picker = (await screen.findAllByLabelText(label)).findLast(({ props }) => props.items)!;
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (index < 0) throw new Error(`Option not found: label=${label}, optionLabel=${optionLabel}`);

  if (Platform.OS === 'ios') {
    const nativeEvent = { newValue: picker.props.items[index].value, newIndex: index };
    await fireEvent(picker, 'change', { nativeEvent });
    await pressButton('Done');
  } else {
    await fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}

async function pickDateTime(label: string, date: Date) {
  await pressButton(`${label},`);
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', date);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** `date` is `YYYY-MM-DD`. */
export async function pickDate(label: string, date: string) {
  await pickDateTime(label, new Date(`${date}T00:00`));
}

/** `time` is `HH:mm`. */
export async function pickTime(label: string, time: string) {
  await pickDateTime(label, new Date(`2000-01-01T${time}`));
}
