import type { ReactElement } from 'react';

import { IconButton, ListGroup, ListRow, Text, useToast } from '@/components/ui';

import { type StepsUpdate, timeDetails, upsertStep } from '../rules/steps';
import type { Routine, Step } from '../schema';

interface DraftDetailsProps {
  routine: Routine;
  onChange: (update: StepsUpdate) => void;
}

/** The generator's notes, and its botanical options that are not steps yet. */
export function DraftDetails({ routine, onChange }: DraftDetailsProps): ReactElement {
  const showToast = useToast();
  const { steps, notes, botanicalOptions } = routine;
  const options = botanicalOptions.filter((option) => !steps.some(({ id }) => id === option.id));

  function addOption(option: Step): void {
    onChange((current) => upsertStep(current, option));
    showToast({ message: `Added to the ${timeDetails[option.time].noun} steps` });
  }

  return (
    <>
      {notes.length > 0 && (
        <ListGroup title="Notes on the draft">
          {notes.map((note) => (
            <Text key={note} variant="secondary" color="text" className="py-3">
              {note}
            </Text>
          ))}
        </ListGroup>
      )}
      {options.length > 0 && (
        <ListGroup title="Botanical options">
          {options.map((option) => (
            <ListRow
              key={option.id}
              title={option.product}
              subtitle={option.reason}
              trailing={
                <IconButton
                  icon="add"
                  label={`Add ${option.product}`}
                  onPress={() => addOption(option)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
