import { palette } from '@/constants/theme';
import { type Html, html } from '@/lib/pdf';

import {
  BLANK_PATTERN,
  type Block,
  type BlockOf,
  hasBlank,
  parseMarkdown,
  type Span,
} from './parseMarkdown';

export const MARKDOWN_PRINT_STYLES = `
  .fields { display: flex; min-height: 18px; align-items: flex-end; gap: 6px; margin: 12px 0 8px; }
  .blank { flex: 1 0 64px; border-bottom: 1px solid ${palette.sage}; }
  .item { display: flex; align-items: baseline; gap: 8px; break-inside: avoid; }
  .item > div { flex: 1; }
  .item p { margin: 2px 0; }
  .checkbox { position: relative; top: 2px; width: 12px; height: 12px; border: 1px solid ${palette.green}; border-radius: 3px; }
  p:has(+ table) { break-after: avoid; }
  table { margin: 8px 0; }
  th { background: ${palette.cream}; }
  th, td { min-width: 48px; border: 1px solid ${palette.sand}; overflow-wrap: normal; }
  td { height: 28px; }
  th p, td p, td .fields { margin: 0; }
`;

function renderSpan({ text, isBold, isItalic }: Span): Html {
  if (isBold) return html`<b>${text}</b>`;
  if (isItalic) return html`<i>${text}</i>`;
  const parts = text.split(BLANK_PATTERN);
  return html`${parts.map((part, index) => [index > 0 && html`<span class="blank"></span>`, part])}`;
}

function renderParagraph(spans: Span[]): Html {
  return html`<p class="${hasBlank(spans) && 'fields'}">${spans.map(renderSpan)}</p>`;
}

function renderList({ firstNumber, items }: BlockOf<'list'>): Html {
  return html`${items.map(({ isTask, blocks }, index) => {
    const marker = firstNumber === null ? '•' : `${firstNumber + index}.`;
    return html`<div class="item">
      ${isTask ? html`<span class="checkbox"></span>` : marker}
      <div>${blocks.map(renderBlock)}</div>
    </div>`;
  })}`;
}

function renderTable({ header, rows }: BlockOf<'table'>): Html {
  return html`<table>
    <thead>
      <tr>
        ${header.map((spans) => html`<th>${renderParagraph(spans)}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((spans) => html`<td>${renderParagraph(spans)}</td>`)}
        </tr>`,
    )}
  </table>`;
}

function renderBlock(block: Block): Html | null {
  switch (block.type) {
    case 'heading':
      return block.depth <= 2
        ? html`<h2>${block.spans.map(renderSpan)}</h2>`
        : html`<h3>${block.spans.map(renderSpan)}</h3>`;
    case 'paragraph':
      return renderParagraph(block.spans);
    case 'list':
      return renderList(block);
    case 'table':
      return renderTable(block);
    case 'callout':
      return html`<div class="panel"><b>${block.title}</b>${block.blocks.map(renderBlock)}</div>`;
    case 'diagram':
      return html`<p class="muted">${block.caption}</p>`;
    case 'toolLink':
      return null;
  }
}

export function renderMarkdownHtml(markdown: string): Html {
  return html`${parseMarkdown(markdown).map(renderBlock)}`;
}
