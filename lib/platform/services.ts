import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/services';
import { systemClock } from './clock';
import { deviceCommandInbox } from './command-inbox';
import { DateTimePicker } from './DateTimePicker';
import { deviceExactAlarms } from './exact-alarms';
import { deviceFiles } from './files';
import { getDeviceLocale } from './locale';
import { createDeviceNotifier } from './notifier';
import { openSqliteConnection } from './sqlite-connection';
import { deviceSystem } from './system';
import { deviceWidgetPublisher } from './widget-publisher';

/** Billing is left to the entry point, because a development build has no store products. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    openConnection: openSqliteConnection,
    createId: randomUUID,
    getLocale: getDeviceLocale,
    clock: systemClock,
    system: deviceSystem,
    notifier: createDeviceNotifier(),
    exactAlarms: deviceExactAlarms,
    files: deviceFiles,
    widgets: deviceWidgetPublisher,
    commandInbox: deviceCommandInbox,
    DateTimePicker,
  };
}
