import type { Database } from '../../db/database';
import type { Services } from '../../services/services';
import type { RuntimeStore } from '../runtime-state';
import { applyCommand } from './apply-command';
import type { CommandResponse } from './command-response';
import { readPendingCommands } from './read-commands';

const COMMAND_NOTIFICATION_ID = 'command-result';

export interface CommandProcessor {
  /** Rejects with a `StorageError` at the first command that cannot be written, and keeps it. */
  applyPendingCommands(database: Database): Promise<void>;
  /** Waits for `publication` first, because iOS may suspend the process after a reply. */
  sendResponses(publication: Promise<void>): Promise<void>;
}

export function createCommandProcessor(services: Services, store: RuntimeStore): CommandProcessor {
  const { commandInbox, notifier, clock } = services;
  const unsentResponses: CommandResponse[] = [];

  function logFailure(error: unknown): void {
    console.warn('Sending a command response failed.', error);
  }

  async function sendResponse({
    commandId,
    reply,
    notification,
    request,
  }: CommandResponse): Promise<void> {
    if (request) store.setState({ request });
    if (notification) {
      await notifier
        .schedule(COMMAND_NOTIFICATION_ID, clock.getNow(), notification)
        .catch(logFailure);
    }
    await commandInbox.reply(commandId, reply).catch(logFailure);
  }

  return {
    async applyPendingCommands(database) {
      for (const { fileName, command } of readPendingCommands(commandInbox)) {
        const response = await applyCommand(database, services, command);
        if (response) unsentResponses.push(response);
        commandInbox.deleteFile(fileName);
      }
    },
    async sendResponses(publication) {
      const responses = unsentResponses.splice(0);
      await publication;
      for (const response of responses) await sendResponse(response);
    },
  };
}
