import fc from 'fast-check';

import { parseDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each(['2.5', '2,5', ' 2.5 ', '2.50', '02,5'])('reads %j as 2.5', (text) => {
    expect(parseDecimal(text)).toBe(2.5);
  });

  it.each(['', ' ', 'two', '1.2.3', '-1', '1e3', '0x10', '2 5'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('rejects a comma that could be a thousands separator', () => {
    expect(parseDecimal('1,500')).toBeNull();
  });

  it('gives the same value for a decimal comma and a decimal point', () => {
    fc.assert(
      fc.property(fc.nat(100_000), (hundredths) => {
        const text = (hundredths / 100).toFixed(2);
        expect(parseDecimal(text.replace('.', ','))).toBe(Number(text));
      }),
    );
  });
});
