import { type ReactElement, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ActionSheet, Chip, FormTextField } from '@/components/ui';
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

export function ActivesField({ form }: { form: UseFormReturn<StepFormValues> }): ReactElement {
  const { control, getValues, setValue } = form;
  const [actives, typedActives, labelIngredients] = useWatch({
    control,
    name: ['actives', 'typedActives', 'labelIngredients'],
  });
  const suggestions = useMemo(() => listSuggestions(typedActives), [typedActives]);
  const scans = useLabelScans();
  const [isScanSheetVisible, setIsScanSheetVisible] = useState(false);

  function addNames(text: string): void {
    setValue('actives', addActives(actives, text), setOptions);
    setValue('typedActives', '', setOptions);
  }

  function copyScan({ productName, ingredients }: LabelScan): void {
    const names = ingredients.map(({ inci, text }) => inci ?? text);
    const ownActives = actives.filter((name) => !labelIngredients.includes(name));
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
          onPress={() => setIsScanSheetVisible(true)}
        />
      </View>
      <ActionSheet
        title="Use a label scan"
        message={
          scans.length > 0
            ? 'Its actives are filled in, and its whole list is checked.'
            : 'No saved scans yet. Save one in Tools, under Label Scanner, and it will be listed here.'
        }
        isVisible={isScanSheetVisible}
        onClose={() => setIsScanSheetVisible(false)}
        actions={scans.map((scan) => ({
          label: scan.productName,
          description: formatCount(scan.ingredients.length, 'ingredient'),
          icon: 'document-text-outline',
          onPress: () => copyScan(scan),
        }))}
      />
    </View>
  );
}
