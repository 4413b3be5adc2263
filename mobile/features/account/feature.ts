import type { Feature } from '@/lib/feature';

import { SessionEffects } from './components/SessionEffects';
import { AccountDeletedScreen } from './screens/AccountDeletedScreen';
import { DeleteDataScreen } from './screens/DeleteDataScreen';
import { SignInScreen } from './screens/SignInScreen';
import { accountDetails } from './session';

export const accountFeature = {
  collections: [accountDetails],
  screens: {
    SignIn: SignInScreen,
    DeleteData: DeleteDataScreen,
    AccountDeleted: AccountDeletedScreen,
  },
  Effects: SessionEffects,
} satisfies Feature;
