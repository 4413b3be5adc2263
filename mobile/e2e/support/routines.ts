import { expect } from './fixtures';
import type { Phone } from './Phone';

export async function openClientRoutines(phone: Phone, clientName: string) {
  await phone.openTab('Tools');
  await phone.pressButton('Routine Builder');
  await phone.pressButton(/Whose routines/);
  await phone.pressButton(clientName);
  await expect(phone.getControl('button', /Whose routines/)).toContainText(clientName);
}

/** Starts on the Home of an empty Personal profile, and returns to it. */
export async function buildBasicRoutine(phone: Phone) {
  await phone.pressButton('Build my routine');
  await phone.getControl('checkbox', 'Dullness').click();
  await phone.pressButton('Continue');
  await phone.getControl('radio', 'Dry').click();
  await phone.pressButton('Continue');
  await phone.getControl('checkbox', 'None of these').click();
  await phone.pressButton('None known');
  await phone.pressButton('Continue');
  await phone.pressButton('Continue');
  await phone.pressButton('Save routine');
  await expect(phone.getText('How often?')).toBeHidden();
}

export async function completeToday(phone: Phone) {
  for (const step of await phone.page.getByRole('checkbox').all()) await step.click();
  await phone.pressButton(/(Morning|Evening): 0 of/);
  for (const step of await phone.page.getByRole('checkbox').all()) await step.click();
}
