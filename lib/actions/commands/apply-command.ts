import { isCommandRecorded, recordCommand } from '../../db/commands';
import { StorageError, type Database } from '../../db/database';
import { listJobs } from '../../db/jobs';
import type { Command } from '../../domain/command';
import { MINUTE_MS } from '../../domain/time';
import { getFormatter } from '../../format/formatter';
import { t } from '../../i18n';
import type { Services } from '../../services/services';
import { runAction, type ActionError } from '../action';
import {
  createRefusalResponse,
  createSuccessResponse,
  type CommandResponse,
} from './command-response';
import { performCommand } from './perform-command';

/** A command applied later than this left the widget showing the old state in the meantime. */
const LATE_AFTER_MS = MINUTE_MS;

async function recordRefusal(
  database: Database,
  services: Services,
  { command, error, isLate }: { command: Command; error: ActionError; isLate: boolean },
): Promise<CommandResponse> {
  const formatter = getFormatter(services.getLocale());
  return database.runTransaction(async (orm) => {
    const context = {
      formatter,
      jobs: await listJobs(orm),
      timeZone: services.clock.getTimeZone(),
    };
    const response = createRefusalResponse(command, error, context);
    // Voice and shortcut commands are answered directly, unless nobody is waiting any more.
    const needsNotice = command.source === 'widget' || isLate;
    const text =
      response.reply.status === 'refused' ? response.reply.text : t('commands.unanswered');
    await recordCommand(orm, command, needsNotice ? { kind: 'refused', text } : null);
    return response;
  });
}

/**
 * Applies `command` once, at the time of its press. Returns null for a replay. Rejects only with a
 * `StorageError`, which means that nothing was recorded and the command must be kept.
 */
export async function applyCommand(
  database: Database,
  services: Services,
  command: Command,
): Promise<CommandResponse | null> {
  if (await database.runQuery((orm) => isCommandRecorded(orm, command.id))) return null;

  const { clock, createId } = services;
  const isLate = clock.getNow() - command.issuedAtMs > LATE_AFTER_MS;
  const context = {
    now: command.issuedAtMs,
    timeZone: clock.getTimeZone(),
    isInteractive: false,
    createId,
  };
  const result = await runAction(database, context, async (scope) => {
    const outcome = await performCommand(scope, command);
    const shiftId = isLate ? outcome.changedShift?.id : undefined;
    await recordCommand(scope.orm, command, shiftId ? { kind: 'late', shiftId } : null);
    return outcome;
  });
  if (!result.ok && result.error.code === 'storage') {
    throw new StorageError(`Command "${command.id}" could not be written.`);
  }

  const response = result.ok
    ? createSuccessResponse(command, result.value)
    : await recordRefusal(database, services, { command, error: result.error, isLate });
  return isLate ? { commandId: command.id, reply: response.reply } : response;
}
