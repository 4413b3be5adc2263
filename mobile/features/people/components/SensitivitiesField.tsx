import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  Chip,
  Field,
  IconButton,
  ListGroup,
  ListRow,
  Text,
  TextField,
} from '@/components/ui';
import {
  addSensitivities,
  describeCoverage,
  resolveSensitivity,
  SENSITIVITY_GROUPS,
  splitSensitivities,
} from '@/lib/ingredients';

const MAX_INPUT_LENGTH = 300;

function describeSensitivity(sensitivity: string): string {
  return describeCoverage(resolveSensitivity(sensitivity));
}

interface AddSensitivitySheetProps {
  isVisible: boolean;
  onClose: () => void;
  onAdd: (sensitivities: string[]) => void;
}

function AddSensitivitySheet({
  isVisible,
  onClose,
  onAdd,
}: AddSensitivitySheetProps): ReactElement {
  const [text, setText] = useState('');
  const typedSensitivities = splitSensitivities(text);

  function addAndClose(...groupLabels: string[]): void {
    const additions = [...typedSensitivities, ...groupLabels];
    if (additions.length > 0) onAdd(additions);
    setText('');
    onClose();
  }

  return (
    <BottomSheet
      title="Add a sensitivity"
      isVisible={isVisible}
      // Dismissing the sheet keeps a typed sensitivity, which would otherwise go unchecked.
      onClose={() => addAndClose()}
      footer={
        <Button
          label="Add to the list"
          isDisabled={typedSensitivities.length === 0}
          onPress={() => addAndClose()}
        />
      }
    >
      <TextField
        label="Ingredient or group"
        placeholder="Fragrance, nuts, lanolin"
        hint="Separate several with commas."
        autoCapitalize="none"
        returnKeyType="done"
        maxLength={MAX_INPUT_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => addAndClose()}
      />
      <Field label="Or pick a group">
        <View className="flex-row flex-wrap gap-x-2">
          {SENSITIVITY_GROUPS.map(({ id, label }) => (
            <Chip key={id} label={label} onPress={() => addAndClose(label)} />
          ))}
        </View>
      </Field>
    </BottomSheet>
  );
}

interface SensitivitiesFieldProps {
  /** Null is unanswered, and an empty list is "None known". */
  value: string[] | null;
  onChange: (value: string[] | null) => void;
  error?: string;
}

export function SensitivitiesField({
  value,
  onChange,
  error,
}: SensitivitiesFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sensitivities = value ?? [];

  function removeSensitivity(sensitivity: string): void {
    const others = sensitivities.filter((other) => other !== sensitivity);
    onChange(others.length > 0 ? others : null);
  }

  return (
    <Field label="Sensitivities" error={error}>
      {sensitivities.length > 0 && (
        <ListGroup>
          {sensitivities.map((sensitivity) => (
            <ListRow
              key={sensitivity}
              title={sensitivity}
              subtitle={describeSensitivity(sensitivity)}
              trailing={
                <IconButton
                  icon="close"
                  tone="neutral"
                  label={`Remove ${sensitivity}`}
                  onPress={() => removeSensitivity(sensitivity)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label="Add a sensitivity" icon="add" onPress={() => setIsSheetVisible(true)} />
        {sensitivities.length === 0 && (
          <Chip
            label="None known"
            icon={value ? 'checkmark' : undefined}
            isSelected={value !== null}
            accessibilityLabel={value ? 'None known, selected' : 'None known'}
            onPress={() => onChange(value ? null : [])}
          />
        )}
      </View>
      {value === null && !error && <Text variant="caption">Not answered yet.</Text>}
      <AddSensitivitySheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onAdd={(additions) => onChange(addSensitivities(sensitivities, additions))}
      />
    </Field>
  );
}
