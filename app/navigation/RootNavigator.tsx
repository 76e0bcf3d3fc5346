import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { createNavigationTheme } from '../../lib/theme/library-themes';
import { useIsDarkMode } from '../../lib/theme/use-colors';
import { DayShiftsScreen } from '../screens/DayShiftsScreen';
import { JobEditorScreen } from '../screens/JobEditorScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { OpenFileScreen } from '../screens/open-file/OpenFileScreen';
import { AutoBreakRuleScreen } from '../screens/pay-rules/AutoBreakRuleScreen';
import { OvertimeRuleScreen } from '../screens/pay-rules/OvertimeRuleScreen';
import { PayPeriodScreen } from '../screens/pay-rules/PayPeriodScreen';
import { PayRulesScreen } from '../screens/pay-rules/PayRulesScreen';
import { PremiumRuleScreen } from '../screens/pay-rules/PremiumRuleScreen';
import { RoundingRuleScreen } from '../screens/pay-rules/RoundingRuleScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShiftEditorScreen } from '../screens/shift-editor/ShiftEditorScreen';
import { OverlayHost } from './OverlayHost';
import { RequestHandler } from './RequestHandler';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const isDark = useIsDarkMode();
  const theme = useMemo(() => createNavigationTheme(isDark), [isDark]);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* These slide up as cards. A native modal on iOS would cover the dialogs and toasts. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="JobEditor" component={JobEditorScreen} />
            <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
          <Stack.Screen name="PayRules" component={PayRulesScreen} />
          <Stack.Screen name="OvertimeRule" component={OvertimeRuleScreen} />
          <Stack.Screen name="PremiumRule" component={PremiumRuleScreen} />
          <Stack.Screen name="AutoBreakRule" component={AutoBreakRuleScreen} />
          <Stack.Screen name="RoundingRule" component={RoundingRuleScreen} />
          <Stack.Screen name="PayPeriod" component={PayPeriodScreen} />
          <Stack.Screen name="DayShifts" component={DayShiftsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="OpenFile" component={OpenFileScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
        <OverlayHost />
        {isReady && <RequestHandler />}
      </Portal.Host>
    </NavigationContainer>
  );
}
