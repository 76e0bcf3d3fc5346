import type { CommandInbox } from '../services/command-inbox';
import { commandFiles } from './command-files';
import { getIosModule } from './ios-module';

/** On iOS the intent that wrote a command keeps the process running until it gets the reply. */
export const deviceCommandInbox: CommandInbox = {
  ...commandFiles,
  reply: (commandId, reply) => getIosModule().completeCommand(commandId, reply),
  setHandler: (handler) => getIosModule().addListener('onShiftCommand', () => void handler()),
};
