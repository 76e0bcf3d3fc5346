export const COMMAND_VERBS = ['start', 'break', 'resume', 'stop', 'report'] as const;
export type CommandVerb = (typeof COMMAND_VERBS)[number];

/**
 * Where the answer goes: "widget" has no reply channel, "voice" is spoken by the system, and
 * "shortcut" opens the app.
 */
export const COMMAND_SOURCES = ['widget', 'voice', 'shortcut'] as const;
export type CommandSource = (typeof COMMAND_SOURCES)[number];

/** A request made outside the app. It names an action, never a toggle. */
export interface Command {
  id: string;
  source: CommandSource;
  issuedAtMs: number;
  verb: CommandVerb;
  /** The shift to act on, or for "start" the shift to stop first. Null means the active one. */
  shiftId: string | null;
  /** The id or name of the job to start. Null means the last-used job. */
  job: string | null;
}

/** What Today shows about a command until the user dismisses it. */
export type CommandNotice = { kind: 'late'; shiftId: string } | { kind: 'refused'; text: string };

/** Native code carries a command as one string, "verb:shiftId:job", with empty optional parts. */
export function formatCommandTarget(verb: CommandVerb, shiftId = '', job = ''): string {
  return `${verb}:${shiftId}:${job}`;
}

export function parseCommandTarget(
  target: string,
): Pick<Command, 'verb' | 'shiftId' | 'job'> | null {
  const [verbText, shiftId, ...jobParts] = target.split(':');
  const verb = COMMAND_VERBS.find((candidate) => candidate === verbText);
  return verb ? { verb, shiftId: shiftId || null, job: jobParts.join(':') || null } : null;
}
