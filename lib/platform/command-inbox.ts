import { AppRegistry } from 'react-native';
import type { CommandInbox } from '../services/command-inbox';
import { commandFiles } from './command-files';

/** Android runs the handler as a Headless JS task. Nothing there waits for a reply. */
export const deviceCommandInbox: CommandInbox = {
  ...commandFiles,
  reply: async () => undefined,
  setHandler: (handler) => AppRegistry.registerHeadlessTask('shift-command', () => handler),
};
