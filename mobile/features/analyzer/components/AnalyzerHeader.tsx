import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ui';

import { MethodButton } from './MethodButton';

export function AnalyzerHeader(): ReactElement {
  return <ScreenHeader title="Skin Analyzer" trailing={<MethodButton />} />;
}
