import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Card, ListGroup, Text } from '@/components/ui';
import { clampValue } from '@/lib/numbers';

import { InlineText } from './InlineText';
import { type BlockOf, joinSpans } from './parseMarkdown';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 28;

interface TableProps {
  table: BlockOf<'table'>;
}

function estimateColumnWidths({ header, rows }: BlockOf<'table'>): number[] {
  return header.map((_, columnIndex) => {
    const lengths = [header, ...rows].map((cells) => joinSpans(cells[columnIndex] ?? []).length);
    return clampValue(Math.max(...lengths) * CHARACTER_WIDTH + CELL_PADDING, 48, 170);
  });
}

/** Unless `isScrolling`, the columns share the screen's width in proportion to their text. */
function Grid({
  table,
  isScrolling = false,
}: TableProps & { isScrolling?: boolean }): ReactElement {
  const columnStyles = estimateColumnWidths(table).map((width) => ({
    width: isScrolling ? width : 0,
    flexGrow: width,
  }));
  return (
    <View role="table" className="grow">
      {[table.header, ...table.rows].map((cells, rowIndex) => (
        <View
          key={rowIndex}
          role="row"
          className={`flex-row ${rowIndex === 0 ? 'bg-primary-tint' : 'border-t border-border'}`}
        >
          {cells.map((spans, columnIndex) => (
            <View
              key={columnIndex}
              role={rowIndex === 0 ? 'columnheader' : 'cell'}
              className="py-2.5 pl-3.5 pr-1.5"
              style={columnStyles[columnIndex]}
            >
              <Text variant={rowIndex === 0 ? 'strong' : 'secondary'} color="text">
                <InlineText spans={spans} />
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function ScrollingGrid({ table }: TableProps): ReactElement {
  return (
    <ScrollView horizontal contentContainerClassName="grow">
      <Grid table={table} isScrolling />
    </ScrollView>
  );
}

function StackedRows({ table }: TableProps): ReactElement {
  return (
    <ListGroup title={joinSpans(table.header[0] ?? [])}>
      {table.rows.map(([titleSpans = [], ...cells], rowIndex) => (
        <View key={rowIndex} className="gap-1.5 py-3">
          <Text variant="rowTitle">
            <InlineText spans={titleSpans} />
          </Text>
          {cells.map((spans, index) => (
            <View key={index} className="flex-row gap-3">
              <Text variant="secondary" color="textSubtle" className="w-[38%]">
                {joinSpans(table.header[index + 1] ?? [])}
              </Text>
              <Text variant="secondary" color="text" className="flex-1">
                <InlineText spans={spans} />
              </Text>
            </View>
          ))}
        </View>
      ))}
    </ListGroup>
  );
}

/** Two columns fit a phone. A wider table stacks its cells, or scrolls if it has cells to fill in. */
export function MarkdownTable({ table }: TableProps): ReactElement {
  const isWide = table.header.length > 2;
  const hasEmptyCells = table.rows.flat().some((spans) => spans.length === 0);
  if (isWide && !hasEmptyCells) return <StackedRows table={table} />;
  return (
    <Card padding="none">{isWide ? <ScrollingGrid table={table} /> : <Grid table={table} />}</Card>
  );
}
