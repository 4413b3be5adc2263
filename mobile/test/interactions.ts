import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** A string matches the start of the name, because a row's name includes its subtitle. */
export async function pressControl(role: string, name: string | RegExp) {
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}`) : name;
  const controls = await screen.findAllByRole(role, { name: pattern });
  // A sheet is rendered after the screen that it covers.
  await fireEvent.press(controls.at(-1)!);
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Both taps arrive before the next render can disable the button. */
export async function doubleTapButton(name: string) {
  const { onClick } = (await screen.findByRole('button', { name })).props;
  await act(async () => {
    onClick();
    onClick();
  });
}

export async function waitForDoubleTapGuard() {
  await waitFor(() =>
    expect(screen.getByTestId('double-tap-guard')).toHaveProp('pointerEvents', 'auto'),
  );
}

/** Presses a button inside a `DoubleTapGuard`, once that accepts touches. */
export async function pressGuardedButton(name: string) {
  await waitForDoubleTapGuard();
  await pressButton(name);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
