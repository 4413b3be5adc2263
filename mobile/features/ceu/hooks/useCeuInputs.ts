import { useMemo } from 'react';

import { useStateRequirements } from '@/features/content';
import { useProfile } from '@/features/profile';
import { useToday } from '@/hooks/clock';
import { useRecord, useRecords } from '@/store';

import {
  buildCeuSummary,
  type CeuInputs,
  type CeuSummary,
  getOwnRequirementId,
} from '../rules/summary';
import {
  ceuEntryCollection,
  type CeuSettings,
  ceuSettingsCollection,
  DEFAULT_CEU_SETTINGS,
  ownRequirementCollection,
} from '../schema';

export function useCeuSettings(): CeuSettings {
  return useRecord(ceuSettingsCollection, DEFAULT_CEU_SETTINGS.id) ?? DEFAULT_CEU_SETTINGS;
}

/** Returns undefined until the state rules have been downloaded once. */
export function useCeuInputs(): CeuInputs | undefined {
  const profile = useProfile();
  const entries = useRecords(ceuEntryCollection);
  const ownRequirement = useRecord(ownRequirementCollection, getOwnRequirementId(profile));
  const { goalHours } = useCeuSettings();
  const { stateRequirements } = useStateRequirements();
  const today = useToday();

  return useMemo(() => {
    if (!stateRequirements) return undefined;
    const stateRule = stateRequirements.find((rule) => rule.state === profile.state);
    return { profile, entries, stateRule, ownRequirement, goalHours, today };
  }, [entries, goalHours, ownRequirement, profile, stateRequirements, today]);
}

export function useCeuSummary(periodIndex = 0): CeuSummary | undefined {
  const inputs = useCeuInputs();
  return useMemo(() => inputs && buildCeuSummary(inputs, periodIndex), [inputs, periodIndex]);
}
