import fc from 'fast-check';

import { parseMarkdown } from './parseMarkdown';
import { renderMarkdownHtml } from './renderMarkdownHtml';

describe('parseMarkdown', () => {
  it('reads a callout’s kind, title and body', () => {
    expect(parseMarkdown('> [!tip] Go slowly\n>\n> Wait a cycle.')).toEqual([
      {
        type: 'callout',
        kind: 'TIP',
        title: 'Go slowly',
        blocks: [{ type: 'paragraph', spans: [{ text: 'Wait a cycle.' }] }],
      },
    ]);
  });

  it('reads a plain quote as a callout with no title', () => {
    expect(parseMarkdown('> Wait.')).toMatchObject([
      { title: '', blocks: [{ spans: [{ text: 'Wait.' }] }] },
    ]);
  });

  it('reads a diagram and its caption', () => {
    expect(parseMarkdown('![Five layers](diagram:layers)')).toEqual([
      { type: 'diagram', diagramId: 'layers', caption: 'Five layers' },
    ]);
  });

  it('reads a tool link that stands alone', () => {
    expect(parseMarkdown('[Scan it](tool:label-scanner)')).toEqual([
      { type: 'toolLink', toolId: 'label-scanner', text: 'Scan it' },
    ]);
  });

  it('combines nested inline formats', () => {
    expect(parseMarkdown('**[sleep](article:sleep)**')[0].spans).toEqual([
      { text: 'sleep', isBold: true, href: 'article:sleep' },
    ]);
  });

  it('reads a table with Windows line endings', () => {
    expect(parseMarkdown('| A | B |\r\n| - | - |\r\n| 1 | |')).toEqual([
      { type: 'table', header: [[{ text: 'A' }], [{ text: 'B' }]], rows: [[[{ text: '1' }], []]] },
    ]);
  });

  it('reads a task without its marker', () => {
    expect(parseMarkdown('- [ ] Wash hands')[0].items).toEqual([
      { isTask: true, blocks: [{ type: 'paragraph', spans: [{ text: 'Wash hands' }] }] },
    ]);
  });
});

describe('renderMarkdownHtml', () => {
  it('prints each run of underscores as a line to write on', () => {
    const { markup } = renderMarkdownHtml('Name: ____________ Date: ________');
    expect(markup).toContain('Name: <span class="blank"></span> Date: <span class="blank"></span>');
  });

  it('never lets raw HTML through', () => {
    const fragments = fc.constantFrom(
      '<script>',
      '> ',
      '[!TIP] ',
      '- ',
      '## ',
      '|',
      '|-|',
      '**',
      '![',
      '](diagram:x)',
      '`',
      '\n',
      'a',
    );
    fc.assert(
      fc.property(fc.array(fragments, { maxLength: 30 }), (parts) => {
        expect(renderMarkdownHtml(parts.join('')).markup).not.toContain('<script');
      }),
    );
  });
});
