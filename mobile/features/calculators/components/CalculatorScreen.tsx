import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  Card,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
  TextButton,
} from '@/components/ui';

interface CalculatorScreenProps {
  title: string;
  formulaLines: readonly string[];
  /** Where the formula comes from, and what it cannot tell. */
  basis: string;
  children: ReactNode;
}

export function CalculatorScreen({
  title,
  formulaLines,
  basis,
  children,
}: CalculatorScreenProps): ReactElement {
  const [isFormulaVisible, setIsFormulaVisible] = useState(false);
  const showFormula = (): void => setIsFormulaVisible(true);
  const hideFormula = (): void => setIsFormulaVisible(false);

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          trailing={
            <IconButton icon="information" label="About this calculator" onPress={showFormula} />
          }
        />
      }
    >
      {children}
      <View>
        <Text variant="caption" className="text-center">
          An educational estimate, not a diagnosis.
        </Text>
        <TextButton label="See the formula" onPress={showFormula} />
      </View>
      <BottomSheet
        title="How it’s calculated"
        icon="calculator-outline"
        isVisible={isFormulaVisible}
        onClose={hideFormula}
        footer={<Button label="Close formula" variant="outline" onPress={hideFormula} />}
      >
        <Card tone="primary" className="gap-1.5">
          {formulaLines.map((line) => (
            <Text key={line} variant="label">
              {line}
            </Text>
          ))}
        </Card>
        <Text color="textMuted">{basis}</Text>
      </BottomSheet>
    </Screen>
  );
}
