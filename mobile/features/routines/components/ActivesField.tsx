import { type ReactElement, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, FormTextField, ListGroup, ListRow, Notice } from '@/components/ui';
import { type LabelScan, useLabelScans } from '@/features/labels';
import { searchIngredients, splitSensitivities } from '@/lib/ingredients';
import { formatCount } from '@/lib/text';

import { pickLabelActives } from '../rules/actives';
import { addActives, MAX_TYPED_ACTIVES_LENGTH, type StepFormValues } from '../rules/stepForm';

const MAX_SUGGESTION_COUNT = 4;
const setOptions = { shouldDirty: true };

/** A list of several names gets none, because choosing a suggestion replaces the whole text. */
function listSuggestions(text: string): string[] {
  if (splitSensitivities(text).length !== 1) return [];
  return searchIngredients(text)
    .ingredients.slice(0, MAX_SUGGESTION_COUNT)
    .map(({ inci }) => inci);
}

function ScanList({ onSelect }: { onSelect: (scan: LabelScan) => void }): ReactElement {
  const scans = useLabelScans();
  if (scans.length === 0) {
    return (
      <Notice
        tone="neutral"
        message="No saved scans yet. Save one from the Label Scanner in Tools."
      />
    );
  }
  return (
    <ListGroup>
      {scans.map((scan) => (
        <ListRow
          key={scan.id}
          title={scan.productName}
          subtitle={formatCount(scan.ingredients.length, 'ingredient')}
          icon="document-text-outline"
          onPress={() => onSelect(scan)}
        />
      ))}
    </ListGroup>
  );
}

export function ActivesField({ form }: { form: UseFormReturn<StepFormValues> }): ReactElement {
  const { control, getValues, setValue } = form;
  const [actives, typedActives, labelIngredients] = useWatch({
    control,
    name: ['actives', 'typedActives', 'labelIngredients'],
  });
  const suggestions = useMemo(() => listSuggestions(typedActives), [typedActives]);
  const [isScanListVisible, setIsScanListVisible] = useState(false);

  function addNames(text: string): void {
    setValue('actives', addActives(actives, text), setOptions);
    setValue('typedActives', '', setOptions);
  }

  function copyScan({ productName, ingredients }: LabelScan): void {
    const names = ingredients.map(({ inci, text }) => inci ?? text);
    const ownActives = actives.filter((name) => !labelIngredients.includes(name));
    setIsScanListVisible(false);
    setValue('labelIngredients', names, setOptions);
    setValue('actives', [...new Set([...ownActives, ...pickLabelActives(names)])], setOptions);
    if (getValues('product').trim() === '')
      setValue('product', productName, { shouldValidate: true });
  }

  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="typedActives"
        label="Actives"
        placeholder="Retinol, niacinamide"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_TYPED_ACTIVES_LENGTH}
        onSubmitEditing={() => addNames(typedActives)}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((inci) => (
          <Chip
            key={inci}
            label={inci}
            icon="add"
            accessibilityLabel={`Add ${inci}`}
            onPress={() => addNames(inci)}
          />
        ))}
        {actives.map((name) => (
          <Chip
            key={name}
            label={name}
            icon="close"
            isSelected
            accessibilityLabel={`Remove ${name}`}
            onPress={() =>
              setValue(
                'actives',
                actives.filter((other) => other !== name),
                setOptions,
              )
            }
          />
        ))}
        {labelIngredients.length > 0 && (
          <Chip
            label={`Label: ${formatCount(labelIngredients.length, 'ingredient')}`}
            icon="close"
            isSelected
            accessibilityLabel="Remove the scanned label"
            onPress={() => setValue('labelIngredients', [], setOptions)}
          />
        )}
        <Chip
          label="Use a label scan"
          icon="scan-outline"
          onPress={() => setIsScanListVisible(!isScanListVisible)}
        />
      </View>
      {isScanListVisible && <ScanList onSelect={copyScan} />}
    </View>
  );
}
