import type { ReactElement } from 'react';

import { Text } from './Text';

const standingText = 'For cosmetic and educational use only.';

export const disclaimerTexts = {
  standing: standingText,
  nonMedical: `${standingText} This is not a medical diagnosis, treatment or healthcare advice.`,
};

interface DisclaimerProps {
  variant?: keyof typeof disclaimerTexts;
  className?: string;
}

export function Disclaimer({
  variant = 'standing',
  className = '',
}: DisclaimerProps): ReactElement {
  return (
    <Text variant="caption" className={`text-center ${className}`}>
      {disclaimerTexts[variant]}
    </Text>
  );
}
