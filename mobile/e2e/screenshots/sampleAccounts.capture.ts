import { submitSignIn } from '../support/account';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

for (const { name, clientName } of [
  { name: 'professional', clientName: 'Maya R.' },
  { name: 'individual' },
]) {
  test(`${name} test login`, async ({ phone }) => {
    await phone.launchApp({ records: { profile: [] } });
    await phone.pressButton('Sign in');
    await submitSignIn(phone, `${name}@example.com`);
    await phone.openTab('Home');
    await expect(phone.getText(/signed in/i)).toBeHidden();
    await captureScreen(phone, `samples/${name}-home`);

    await phone.openTab('Journal');
    if (clientName) await phone.pressButton(clientName);
    for (const segment of ['Photos', 'Routines', 'Analyses']) {
      await phone.getControl('radio', segment).click();
      await captureScreen(phone, `samples/${name}-${segment.toLowerCase()}`);
    }
  });
}
