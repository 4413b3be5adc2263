import { BlankFields } from './BlankFields';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Card,
  Icon,
  type IconName,
  Text,
  type TextVariant,
  type Tone,
  tones,
} from '@/components/ui';

import { Diagram } from '../components/Artwork';
import { InlineText } from './InlineText';
import { MarkdownTable } from './MarkdownTable';
import { type Block, type BlockOf, hasBlank, joinSpans, parseMarkdown } from './parseMarkdown';
import { ToolLinkCard } from './ToolLinkCard';

const calloutStyles: Partial<Record<string, { icon: IconName; tone: Tone }>> = {
  OBJECTIVES: { icon: 'flag-outline', tone: 'neutral' },
  WARNING: { icon: 'warning-outline', tone: 'warning' },
  EVIDENCE: { icon: 'flask-outline', tone: 'info' },
  CASE: { icon: 'person-outline', tone: 'tertiary' },
  SUMMARY: { icon: 'checkmark-done-outline', tone: 'primary' },
};

function Callout({ callout }: { callout: BlockOf<'callout'> }): ReactElement {
  const { icon, tone } = calloutStyles[callout.kind] ?? { icon: 'bulb-outline', tone: 'primary' };
  const { color } = tones[tone];
  return (
    <Card tone={tone} className="gap-2.5">
      {callout.title !== '' && (
        <View className="flex-row gap-2">
          <Icon name={icon} color={color} />
          <Text variant="rowTitle" color={color} className="flex-1">
            {callout.title}
          </Text>
        </View>
      )}
      <Blocks blocks={callout.blocks} textVariant="body" />
    </Card>
  );
}

function List({
  list,
  textVariant,
}: {
  list: BlockOf<'list'>;
  textVariant: TextVariant;
}): ReactElement {
  return (
    <View role="list" className="gap-2">
      {list.items.map(({ isTask, blocks }, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text variant={textVariant} color="primaryText" className="min-w-5 text-center">
            {isTask && <Icon name="square-outline" size={16} />}
            {!isTask && (list.firstNumber === null ? '•' : `${list.firstNumber + index}.`)}
          </Text>
          <View className="flex-1 gap-2">
            <Blocks blocks={blocks} textVariant={textVariant} />
          </View>
        </View>
      ))}
    </View>
  );
}

function BlockView({
  block,
  textVariant,
}: {
  block: Block;
  textVariant: TextVariant;
}): ReactElement {
  switch (block.type) {
    case 'heading':
      return (
        <Text
          role="heading"
          variant={block.depth <= 2 ? 'subheading' : 'navigationTitle'}
          className="-mb-1.5 mt-2"
        >
          <InlineText spans={block.spans} />
        </Text>
      );
    case 'paragraph':
      if (hasBlank(block.spans)) return <BlankFields text={joinSpans(block.spans)} />;
      return (
        <Text variant={textVariant}>
          <InlineText spans={block.spans} />
        </Text>
      );
    case 'list':
      return <List list={block} textVariant={textVariant} />;
    case 'table':
      return <MarkdownTable table={block} />;
    case 'callout':
      return <Callout callout={block} />;
    case 'diagram':
      return (
        <View className="gap-2">
          <Diagram diagramId={block.diagramId} />
          <Text variant="caption" className="px-1">
            {block.caption}
          </Text>
        </View>
      );
    case 'toolLink':
      return <ToolLinkCard toolId={block.toolId} text={block.text} />;
  }
}

function Blocks({
  blocks,
  textVariant,
}: {
  blocks: Block[];
  textVariant: TextVariant;
}): ReactElement {
  return (
    <>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} textVariant={textVariant} />
      ))}
    </>
  );
}

export const Markdown = memo(function Markdown({ source }: { source: string }): ReactElement {
  return (
    <View role="article" className="gap-4">
      <Blocks blocks={parseMarkdown(source)} textVariant="reading" />
    </View>
  );
});
