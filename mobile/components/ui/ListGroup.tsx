import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

interface ListGroupProps {
  /** An overline above the card. */
  title?: string;
  children: ReactNode;
}

/** One card with a divider between each pair of its children. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="overline" role="heading" className="mt-1">
          {title}
        </Text>
      ) : null}
      <Card padding="none" className="px-4">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface ListGroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** Draws row `index` of a `ListGroup` with `count` rows, for a virtualized list's `renderItem`. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps): ReactElement {
  const topEdge = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomEdge = index === count - 1 ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-border bg-surface px-4 ${topEdge} ${bottomEdge}`}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
