import * as Haptics from 'expo-haptics';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, Linking, Platform } from 'react-native';
import appConfig from '../../app.json';
import type { HapticKind, System } from '../services/services';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const deviceSystem: System = {
  appVersion: appConfig.expo.version,
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  subscribeToLinks(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  getLaunchLink: () => Linking.getInitialURL(),
  openAppSettings: () => Linking.openSettings(),
  openStoreSubscriptions: () => Linking.openURL(SUBSCRIPTIONS_URL),
  // A device without a haptic engine rejects, and there is nothing to do about that.
  playHaptic: (kind) => void HAPTICS[kind]().catch(() => undefined),
  hideSplashScreen,
};
