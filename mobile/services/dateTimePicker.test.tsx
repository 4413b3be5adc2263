import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  label: 'Date',
  mode: 'date',
  value: new Date(2027, 0, 4),
  maximumDate: new Date(2027, 0, 9),
  accentColor: 'green',
  isDark: true,
  onChange: jest.fn(),
  onDismiss: jest.fn(),
} as const;

function getNativeProps() {
  return jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : NativeDateTimePicker)
    .mock.lastCall[0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<DeviceDateTimePicker {...props} />);
});

it('opens on the value, within its limits', () => {
  expect(getNativeProps()).toMatchObject({
    mode: 'date',
    value: props.value,
    maximumDate: props.maximumDate,
  });
});

it('reports the chosen date', () => {
  const date = new Date(2027, 0, 2);
  getNativeProps().onValueChange({}, date);
  expect(props.onChange).toHaveBeenCalledWith(date);
});

if (Platform.OS === 'android') {
  it('does not reset the dialog when its parent renders', async () => {
    await screen.rerender(<DeviceDateTimePicker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', async () => {
    await screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  it('draws an inline calendar in the app’s theme', () => {
    expect(getNativeProps()).toMatchObject({ display: 'inline', themeVariant: 'dark' });
  });
}
