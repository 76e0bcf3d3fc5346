import { clearNotice, deleteAllCommands } from '../db/commands';
import { deleteAllJobRows } from '../db/jobs';
import { updateSettings } from '../db/settings';
import type { WeekStart } from '../domain/calendar';
import type { CommandNotice } from '../domain/command';
import {
  DEFAULT_PREFERENCES,
  INITIAL_PROMPT_STATE,
  type Preferences,
  type PromptState,
} from '../domain/settings';
import type { ActionScope } from './action';

// These actions all work in read-only mode.

export function saveSettings(
  { orm }: ActionScope,
  changes: Partial<Preferences & PromptState>,
): Promise<void> {
  return updateSettings(orm, changes);
}

export function dismissNotice({ orm }: ActionScope, notice: CommandNotice): Promise<void> {
  return clearNotice(orm, notice);
}

/** Keeps the trial date and the entitlement. `weekStart` is the locale's default. */
export async function deleteAllRecords({ orm }: ActionScope, weekStart: WeekStart): Promise<void> {
  await deleteAllJobRows(orm);
  await deleteAllCommands(orm);
  await updateSettings(orm, { ...DEFAULT_PREFERENCES, ...INITIAL_PROMPT_STATE, weekStart });
}
