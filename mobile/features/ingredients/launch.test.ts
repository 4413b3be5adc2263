import { getIngredients } from '@/lib/ingredients';
import { buildLabelScan } from '@/test/builders/labels';
import { buildProfile } from '@/test/builders/people';
import { renderApp } from '@/test/renderApp';

const mockLoadLibrary = jest.fn(() => []);
jest.mock('@data/ingredients.json', () => mockLoadLibrary());

test('the library loads on first use, not at launch', async () => {
  const profile = buildProfile({ sensitivities: ['fragrance'] });

  await renderApp({ records: { profile: [profile], labelScans: [buildLabelScan()] } });
  expect(mockLoadLibrary).not.toHaveBeenCalled();

  getIngredients();
  expect(mockLoadLibrary).toHaveBeenCalledTimes(1);
});
