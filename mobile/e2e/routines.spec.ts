import { buildClient, buildPersonalProfile } from '@/test/builders/people';
import { buildRoutine, buildStep } from '@/test/builders/routines';

import { expect } from './support/fixtures';
import { openCourse, test } from './support/learn';
import { launchPremiumApp } from './support/premium';
import { buildBasicRoutine, completeToday, openClientRoutines } from './support/routines';

const profile = [buildPersonalProfile({ sensitivities: [], contraindications: [] })];

test('acceptance 9: offline, generation is disabled and lessons still open', async ({
  phone,
  content,
}) => {
  await launchPremiumApp(phone);
  await phone.setAirplaneMode(true);

  await phone.openTab('Tools');
  await phone.pressButton('Routine Builder');
  const button = phone.getControl('button', 'Generate clinical routine');
  await expect(button).toBeDisabled();
  await expect(button).toContainText('Needs a connection');

  await phone.pressButton('Back');
  await openCourse(phone, content.courses[0].title);
  await phone.pressButton('Start course');
  await expect(phone.page.getByRole('article')).toContainText('Key points');
});

test('a professional generates, prints and saves a client’s home care', async ({ phone }) => {
  const client = buildClient({
    concerns: ['breakouts', 'fine_lines'],
    sensitivities: ['that blue cream'],
  });
  await launchPremiumApp(phone, { records: { clients: [client] } });
  await openClientRoutines(phone, 'Maya R.');
  await phone.pressButton('Generate clinical routine');
  await phone.getControl('checkbox', 'Pregnant or nursing').click();
  await phone.pressButton('Confirm and generate');

  await expect(phone.getText('Left out during pregnancy or nursing')).toBeVisible();
  await expect(phone.getText('couldn’t interpret the sensitivity “that blue cream”')).toBeVisible();
  await expect(phone.getText('This is not a medical diagnosis')).toBeVisible();
  const plan = (await phone.shareDocument('Print home-care plan')).locator('body');
  await expect(plan).toContainText('Azelaic acid');
  await expect(plan).not.toContainText(/retinol|salicylic/i);

  await phone.pressButton('Save routine');
  await expect(phone.getControl('button', 'Maya’s routine')).not.toContainText('warning');
});

test('an individual builds a routine and starts a streak that survives a restart', async ({
  phone,
}) => {
  await phone.launchApp({ records: { profile: [buildPersonalProfile()] } });
  await buildBasicRoutine(phone);
  await completeToday(phone);
  await expect(phone.getText('1-day streak')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getText('1-day streak')).toBeVisible();
});

test('dragging a step’s handle reorders it', async ({ phone, page }) => {
  await phone.launchApp({ records: { profile, routines: [buildRoutine()] } });
  await phone.pressButton('Edit routine');
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = (await handles.nth(1).boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.8, { steps: 30 });
  await page.mouse.up();

  await expect(phone.getControl('button', '2 Cream cleanser')).toBeVisible();
});

for (const stepCount of [4, 7, 12]) {
  test(`a plan with ${stepCount} steps of the longest text fits one page`, async ({ phone }) => {
    const steps = Array.from({ length: stepCount }, () =>
      buildStep(
        'Overnight Resurfacing Moisture Concentrate With Wildflower Meadow Ceramide Blend',
        {
          actives: [
            'Glycolic Acid',
            'Hydroxypinacolone Retinoate',
            'Tetrahexyldecyl Ascorbate',
            'Niacinamide',
          ],
          instructions: 'Massage upward over damp skin, and wait. '.repeat(4),
        },
      ),
    );
    await phone.launchApp({
      records: {
        profile,
        routines: [buildRoutine({ name: 'Winter maintenance between peel sessions', steps })],
      },
    });
    await phone.pressButton('Edit routine');
    const pdf = await (
      await phone.shareDocument('Print home-care plan')
    ).pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
