import { Linking } from 'react-native';
import type { ExactAlarms } from '../services/notifier';

/** iOS delivers local notifications on time with no further permission. */
export const deviceExactAlarms: ExactAlarms = {
  getStatus: () => 'notRequired',
  openSettings: () => void Linking.openSettings(),
};
