import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** The first route is the tabs, or Welcome without a profile. */
export function resetToFirstRoute({ routeNames }: NavigationState): NavigationAction {
  return CommonActions.reset({ routes: routeNames.slice(0, 1).map((name) => ({ name })) });
}
