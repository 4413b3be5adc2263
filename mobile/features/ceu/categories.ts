import type { ApiSchemas } from '@/lib/api';

export type CeuCategory = ApiSchemas['CeuCategory'];

export const categoryLabels: Readonly<Record<CeuCategory, string>> = {
  general: 'General',
  chemistry: 'Chemistry',
  environment: 'Environmental issues',
  harassment_prevention: 'Harassment prevention',
  hiv_aids: 'HIV/AIDS',
  human_trafficking: 'Human trafficking awareness',
  laws_and_rules: 'Laws and rules',
  practice: 'Esthetics practice',
  safety: 'Safety',
  sanitation: 'Sanitation',
  workers_compensation: 'Workers’ compensation',
};

export function getCategoryLabel(category: CeuCategory): string {
  return categoryLabels[category];
}
