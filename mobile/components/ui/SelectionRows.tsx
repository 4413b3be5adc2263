import { SwitchMark } from './SwitchMark';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { rowClassName, RowContent, type RowContentProps } from './ListRow';
import { Selectable } from './Selectable';

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={30} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={30} color="textSubtle" />
  );
}

interface OptionCardProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button drawn as a card. Its mark trails when the card has an `icon`. */
export function OptionCard({ isSelected, onPress, ...content }: OptionCardProps): ReactElement {
  const mark = <SelectionMark isSelected={isSelected} />;
  // The padding offsets the border width, so selecting a card does not move its content.
  const border = isSelected ? 'border-2 border-primary p-[15px]' : 'border border-border p-4';
  return (
    <Selectable
      role="radio"
      isSelected={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card bg-surface ${border}`}
    >
      {!content.icon && mark}
      <RowContent {...content} />
      {content.icon && mark}
    </Selectable>
  );
}

interface ToggleRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...content }: ToggleRowProps): ReactElement {
  return (
    <Selectable
      role="checkbox"
      isSelected={isChecked}
      onPress={() => onChange(!isChecked)}
      className={rowClassName}
    >
      <SelectionMark isSelected={isChecked} />
      <RowContent {...content} />
    </Selectable>
  );
}

export function SwitchRow({ isChecked, onChange, ...content }: ToggleRowProps): ReactElement {
  return (
    <Selectable
      role="switch"
      isSelected={isChecked}
      onPress={() => onChange(!isChecked)}
      className={rowClassName}
    >
      <RowContent {...content} trailing={<SwitchMark isChecked={isChecked} />} />
    </Selectable>
  );
}
