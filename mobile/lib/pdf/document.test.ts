import { buildPdfFileName } from './document';

describe('buildPdfFileName', () => {
  it('keeps a title readable', () => {
    expect(buildPdfFileName('Zoë’s home care')).toBe('Lamella-Zoes-home-care.pdf');
  });

  it('removes path separators', () => {
    expect(buildPdfFileName('../AM/PM')).toBe('Lamella-AM-PM.pdf');
  });
});
