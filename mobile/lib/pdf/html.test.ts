import fc from 'fast-check';
import { unescape } from 'html-escaper';

import { html } from './html';

describe('html', () => {
  it('escapes markup in a value', () => {
    expect(html`<i>${'<b>Peels & Co'}</i>`.markup).toBe('<i>&lt;b&gt;Peels &amp; Co</i>');
  });

  it('keeps nested markup', () => {
    expect(html`<i>${[html`<b>a</b>`, html`<b>b</b>`]}</i>`.markup).toBe('<i><b>a</b><b>b</b></i>');
  });

  it('prints zero and omits absent values', () => {
    expect(html`${0}${false}${null}${undefined}`.markup).toBe('0');
  });

  it('preserves any text', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(unescape(html`${text}`.markup)).toBe(text);
      }),
    );
  });
});
