import type { NavigationProp } from '@react-navigation/native';

import type { RootRoutes } from './routes';

/** Opens the set above the Mine tab, so that Back shows where it was saved. */
export function openNewUserSet(
  navigation: Pick<NavigationProp<RootRoutes>, 'navigate'>,
  setId: string,
): void {
  navigation.navigate('Sets', { screen: 'user' }, { pop: true });
  navigation.navigate('SetDetail', { setId });
}
