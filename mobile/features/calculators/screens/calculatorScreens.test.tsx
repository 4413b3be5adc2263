import { screen } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';
import { buildLogs } from '@/test/builders/lifestyle';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, renderApp, restartApp } from '@/test/renderApp';

describe('calculators', () => {
  it('start from the averages of recent logs', async () => {
    await renderApp({
      records: { lifestyleLogs: buildLogs(getToday(), [{ sunMin: 20 }, { sunMin: 60 }]) },
    });
    await openScreen('SkinDegradation');
    expect(screen.getByLabelText('Daily sun')).toHaveDisplayValue('40 min');
  });

  it('update the hydration need as the weight is typed', async () => {
    await renderApp();
    await openScreen('HydrationNeed');
    await pressControl('radio', 'kg and L');
    await typeText('Weight', '70');
    expect(await screen.findByText('1.96 L')).toBeOnTheScreen();
  });

  it('remember the age', async () => {
    const services = await renderApp();
    await openScreen('SkinDegradation');
    await typeText('Age', '55');
    await restartApp(services);
    await openScreen('CellTurnover');
    expect(screen.getByText('42–84')).toBeOnTheScreen();
  });

  it('show their formula', async () => {
    await renderApp();
    await openScreen('HydrationNeed');
    await pressButton('See the formula');
    expect(screen.getByText('28 mL for each kg of body weight')).toBeOnTheScreen();
  });
});
