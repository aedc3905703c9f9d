import { Icon, Text } from '@pipstep/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SetListScreen } from '@/screens/sets/SetListScreen';

import type { SetTabRoutes } from './routes';

const TAB_BAR_HEIGHT = 62;
const TAB_ICONS = { curated: Layers, joy: PartyPopper, user: UserRound };

const Tabs = createBottomTabNavigator<SetTabRoutes>();

export function SetTabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: t(`sets.tab.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon icon={TAB_ICONS[route.name]} size={22} color={focused ? 'accent-text' : 'muted'} />
        ),
        tabBarLabel: ({ focused }) => (
          <Text
            variant="captionStrong"
            color={focused ? 'accent-text' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {t(`sets.tab.${route.name}`)}
          </Text>
        ),
      })}
    >
      <Tabs.Screen name="curated" component={SetListScreen} />
      <Tabs.Screen name="joy" component={SetListScreen} />
      <Tabs.Screen name="user" component={SetListScreen} />
    </Tabs.Navigator>
  );
}
