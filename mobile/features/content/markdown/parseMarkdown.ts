import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

export interface Span {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  href?: string;
}

export type Block =
  | { type: 'heading'; depth: number; spans: Span[] }
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'list'; firstNumber: number | null; items: { isTask: boolean; blocks: Block[] }[] }
  | { type: 'table'; header: Span[][]; rows: Span[][][] }
  | { type: 'callout'; kind: string; title: string; blocks: Block[] }
  | { type: 'diagram'; diagramId: string; caption: string }
  | { type: 'toolLink'; toolId: string; text: string };

export type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>;

/** A run of underscores that a printed resource turns into a line to write on. */
export const BLANK_PATTERN = /_{8,}/g;
const CALLOUT_MARKER = /^\s*\[!(\w+)\](.*)/;

/** Returns the id in an `href` such as `article:sleep`, or null when it has another scheme. */
export function getLinkTarget(href: string, scheme: string): string | null {
  return href.startsWith(`${scheme}:`) ? href.slice(scheme.length + 1) : null;
}

export function joinSpans(spans: readonly Span[]): string {
  return spans.map(({ text }) => text).join('');
}

export function hasBlank(spans: readonly Span[]): boolean {
  return joinSpans(spans).search(BLANK_PATTERN) >= 0;
}

// With no extensions registered, every `Token` is a `MarkedToken`.
function parseSpans(tokens: Token[], format: Omit<Span, 'text'> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
        return parseSpans(token.tokens, { ...format, isBold: true });
      case 'em':
        return parseSpans(token.tokens, { ...format, isItalic: true });
      case 'link':
        return parseSpans(token.tokens, { ...format, href: token.href });
      case 'br':
        return [{ text: '\n' }];
      default:
        return 'text' in token ? [{ ...format, text: token.text.replaceAll('\n', ' ') }] : [];
    }
  });
}

function parseParagraph(tokens: Token[]): Block {
  const spans = parseSpans(tokens);
  const [firstToken] = tokens as MarkedToken[];
  const href = tokens.length === 1 && firstToken && 'href' in firstToken ? firstToken.href : '';
  const diagramId = getLinkTarget(href, 'diagram');
  if (diagramId) return { type: 'diagram', diagramId, caption: joinSpans(spans) };
  const toolId = getLinkTarget(href, 'tool');
  if (toolId) return { type: 'toolLink', toolId, text: joinSpans(spans) };
  return { type: 'paragraph', spans };
}

function parseCallout({ text }: Tokens.Blockquote): Block {
  const [marker = '', kind = '', title = ''] = CALLOUT_MARKER.exec(text) ?? [];
  const blocks = parseMarkdown(text.slice(marker.length));
  return { type: 'callout', kind: kind.toUpperCase(), title: title.trim(), blocks };
}

function parseCells(cells: Tokens.TableCell[]): Span[][] {
  return cells.map((cell) => parseSpans(cell.tokens));
}

function parseBlocks(tokens: Token[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case 'heading':
        return { type: 'heading', depth: token.depth, spans: parseSpans(token.tokens) };
      case 'paragraph':
      case 'text':
        return parseParagraph(token.tokens ?? [token]);
      case 'blockquote':
        return parseCallout(token);
      case 'list':
        return {
          type: 'list',
          firstNumber: token.ordered ? Number(token.start) : null,
          items: token.items.map((item) => ({
            isTask: item.task,
            blocks: parseBlocks(item.tokens),
          })),
        };
      case 'table':
        return {
          type: 'table',
          header: parseCells(token.header),
          rows: token.rows.map(parseCells),
        };
      case 'code':
      case 'html':
        return { type: 'paragraph', spans: [{ text: token.text }] };
      default:
        return [];
    }
  });
}

/** Parses the editors' Markdown for both the screen and print. Raw HTML stays text. */
export function parseMarkdown(markdown: string): Block[] {
  return parseBlocks(Lexer.lex(markdown));
}
