import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BriefcaseIcon,
  CalendarDaysIcon,
  ChartColumnIcon,
  TimerIcon,
  type Icon,
} from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { size } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { HistoryScreen } from '../screens/HistoryScreen';
import { JobsScreen } from '../screens/JobsScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, TabIcon: Icon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <TabIcon size={22} color={color} />,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="micro"
        weight={focused ? 'bold' : 'medium'}
        color={focused ? 'link' : 'textMuted'}
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: size.row + bottom },
      }}
    >
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(t('tabs.today'), TimerIcon)}
      />
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions(t('tabs.jobs'), BriefcaseIcon)}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('tabs.history'), CalendarDaysIcon)}
      />
      <Tabs.Screen
        name="Reports"
        component={ReportsScreen}
        options={createTabOptions(t('tabs.reports'), ChartColumnIcon)}
      />
    </Tabs.Navigator>
  );
}
