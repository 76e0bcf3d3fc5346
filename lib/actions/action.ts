import { StorageError, type Database, type Orm } from '../db/database';
import { getSettings, updateSettings } from '../db/settings';
import { isReadOnly } from '../domain/access';
import type { JobProblem } from '../domain/job';
import type { Settings } from '../domain/settings';
import type { Shift } from '../domain/shift';
import type { EndTimeRequiredReason } from '../domain/shift-transitions';
import type { ShiftProblem } from '../domain/shift-validation';
import type { TimeContext } from '../domain/time-zone';

export type ActionError =
  | { code: 'storage' | 'unexpected' | 'readOnly' | 'undoExpired' }
  | { code: 'jobNotFound' | 'noJobs' | 'jobRequired' }
  | { code: 'shiftChanged' | 'noActiveShift' | 'tooManyBreaks' }
  | { code: 'invalidJob'; problem: JobProblem }
  | { code: 'invalidShift'; problems: ShiftProblem[] }
  /** `shift` must end before the job `jobId` can be started or archived. */
  | { code: 'shiftActive'; shift: Shift; jobId: string }
  | { code: 'endTimeRequired'; shift: Shift; reason: EndTimeRequiredReason }
  | { code: 'overlap'; shift: Shift }
  | { code: 'reachesPreviousShift'; shift: Shift };

export type ActionResult<T> = { ok: true; value: T } | { ok: false; error: ActionError };

/** Thrown by an action to roll back its transaction and return `reason` to the caller. */
export class Refusal extends Error {
  constructor(readonly reason: ActionError) {
    super(`Action refused with code "${reason.code}".`);
  }
}

export interface ActionContext extends TimeContext {
  /** False for widget and voice commands, which cannot ask for an end time. */
  isInteractive: boolean;
  createId(): string;
}

/** What an action works with inside its transaction. */
export interface ActionScope extends ActionContext {
  orm: Orm;
  /** `settings.revision` already counts this action. */
  settings: Settings;
}

export type Action<Input, Output> = (scope: ActionScope, input: Input) => Promise<Output>;

export function requireWriteAccess({ settings, now }: ActionScope): void {
  if (isReadOnly(settings, now)) throw new Refusal({ code: 'readOnly' });
}

export function toActionError(error: unknown): ActionError {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof StorageError) return { code: 'storage' };
  console.error('Action failed with an unexpected error.', error);
  return { code: 'unexpected' };
}

/** Runs `callback` in one transaction. Never rejects, and a failure changes nothing. */
export async function runAction<T>(
  database: Database,
  context: ActionContext,
  callback: (scope: ActionScope) => Promise<T>,
): Promise<ActionResult<T>> {
  try {
    const value = await database.runTransaction(async (orm) => {
      const settings = await getSettings(orm);
      const revision = settings.revision + 1;
      await updateSettings(orm, { revision });
      return callback({ ...context, orm, settings: { ...settings, revision } });
    });
    return { ok: true, value };
  } catch (error) {
    return { ok: false, error: toActionError(error) };
  }
}
