import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text as NestedText } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services';

import { BLANK_PATTERN, getLinkTarget, type Span } from './parseMarkdown';

function InlineLink({ href, text }: { href: string; text: string }): ReactElement {
  const navigation = useNavigation();
  const { systemLinks } = useServices();
  const openLink = useAsyncAction(async () => {
    const articleId = getLinkTarget(href, 'article');
    const entryId = getLinkTarget(href, 'pathology');
    if (articleId) navigation.dispatch(StackActions.push('Article', { articleId }));
    else if (entryId) navigation.dispatch(StackActions.push('PathologyEntry', { entryId }));
    else await systemLinks.openUrl(href);
  }, 'That link didn’t open.');

  return (
    <NestedText
      role="link"
      onPress={() => void openLink.run()}
      className="font-medium text-primary-text underline"
    >
      {text}
    </NestedText>
  );
}

function InlineSpan({ text, isBold, isItalic, href }: Span): ReactElement {
  if (href && /^(article|pathology|https|tel):/.test(href))
    return <InlineLink href={href} text={text} />;
  if (isBold) return <NestedText className="font-semibold">{text}</NestedText>;
  if (isItalic) return <NestedText className="font-italic">{text}</NestedText>;
  return <>{text.replace(BLANK_PATTERN, '________')}</>;
}

/** Formatted runs for the inside of a `Text`, whose size and color they inherit. */
export function InlineText({ spans }: { spans: readonly Span[] }): ReactElement {
  return (
    <>
      {spans.map((span, index) => (
        <InlineSpan key={index} {...span} />
      ))}
    </>
  );
}
