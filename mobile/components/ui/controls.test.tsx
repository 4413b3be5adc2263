import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/services';
import { createFakeServices } from '@/test/fakeServices';
import { pickDate, pickTime, selectOption } from '@/test/fields';
import { pressButton, pressControl, typeText } from '@/test/interactions';

import {
  Avatar,
  Button,
  CodeInput,
  DateField,
  MultipleChoiceChips,
  NumberStepper,
  ProgressBar,
  SelectField,
  TimeField,
} from '.';

const onChange = jest.fn();
const options = [
  { value: 'dry', label: 'Dry' },
  { value: 'oily', label: 'Oily' },
];

function renderControl(control) {
  return render(<ServicesContext value={createFakeServices()}>{control}</ServicesContext>);
}

beforeEach(() => onChange.mockClear());

describe('NumberStepper', () => {
  beforeEach(() =>
    renderControl(
      <NumberStepper
        label="Water"
        value={0.2}
        onChange={onChange}
        min={0}
        max={8}
        step={0.1}
        unit="L"
      />,
    ),
  );

  it('steps without floating-point error', async () => {
    await pressButton('Increase Water');
    expect(onChange).toHaveBeenCalledWith(0.3);
  });

  it.each(['2,5', ' 2.5 ', '2.5 L'])('reads the typed text %j', async (text) => {
    await typeText('Water', text);
    expect(onChange).toHaveBeenCalledWith(2.5);
  });

  it('keeps its value and names the range when a typed one is outside it', async () => {
    await typeText('Water', '3');
    await typeText('Water', '30');
    expect(onChange).toHaveBeenLastCalledWith(0.2);
    expect(screen.getByText('Enter a number from 0 to 8.')).toBeOnTheScreen();
  });

  it('restores its value when text that is not a number loses focus', async () => {
    await typeText('Water', 'abc');
    await fireEvent(screen.getByLabelText('Water'), 'blur');
    expect(screen.getByLabelText('Water')).toHaveDisplayValue('0.2 L');
  });
});

it('CodeInput keeps the digits of a pasted code', async () => {
  await renderControl(<CodeInput label="Code" value="" onChange={onChange} />);
  await typeText('Code', 'Code: 123 456');
  expect(onChange).toHaveBeenCalledWith('123456');
});

it.each(options)('SelectField reports the option $label', async ({ value, label }) => {
  await renderControl(
    <SelectField label="Skin type" options={options} value={null} onChange={onChange} />,
  );
  await selectOption('Skin type', label);
  expect(onChange.mock.calls).toEqual([[value]]);
});

it('DateField reports a calendar date', async () => {
  await renderControl(<DateField label="Date" value={null} onChange={onChange} />);
  await pickDate('Date', '2026-03-08');
  expect(onChange.mock.calls).toEqual([['2026-03-08']]);
});

it('TimeField reports a 24-hour time', async () => {
  await renderControl(<TimeField label="Time" value="08:00" onChange={onChange} />);
  await pickTime('Time', '21:30');
  expect(onChange.mock.calls).toEqual([['21:30']]);
});

it.each([
  ['Oily', ['dry', 'oily']],
  ['Dry', []],
])('MultipleChoiceChips toggles %s', async (label, expectedValues) => {
  await renderControl(
    <MultipleChoiceChips label="Skin" options={options} values={['dry']} onChange={onChange} />,
  );
  await pressControl('checkbox', label);
  expect(onChange).toHaveBeenCalledWith(expectedValues);
});

it('Button ignores presses while it is loading', async () => {
  await renderControl(<Button label="Save" isLoading onPress={onChange} />);
  await pressButton('Save');
  expect(onChange).not.toHaveBeenCalled();
});

it('ProgressBar clamps its value', async () => {
  await renderControl(<ProgressBar label="Hours" progress={1.5} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

it.each([
  ['maya r.', 'MR'],
  [' Élodie ', 'É'],
  ['Ana de la (Cruz)', 'AC'],
])('Avatar abbreviates %j as %s', async (name, expectedInitials) => {
  await renderControl(<Avatar name={name} />);
  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
