import type { Feature } from '@/lib/feature';

import { RenewalReminders } from './components/RenewalReminders';
import { ceuEntryCollection, ceuSettingsCollection, ownRequirementCollection } from './schema';
import { CeuEntryScreen } from './screens/CeuEntryScreen';
import { CeuPeriodsScreen } from './screens/CeuPeriodsScreen';
import { CeuRequirementScreen } from './screens/CeuRequirementScreen';
import { CeuTrackerScreen } from './screens/CeuTrackerScreen';
import { LicenseScreen } from './screens/LicenseScreen';

export const ceuFeature = {
  collections: [ceuEntryCollection, ceuSettingsCollection, ownRequirementCollection],
  screens: {
    CeuEntry: CeuEntryScreen,
    CeuPeriods: CeuPeriodsScreen,
    CeuRequirement: CeuRequirementScreen,
    CeuTracker: CeuTrackerScreen,
    License: LicenseScreen,
  },
  Effects: RenewalReminders,
} satisfies Feature;
