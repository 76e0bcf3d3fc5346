import { z } from 'zod/mini';
import { COMMAND_SOURCES, parseCommandTarget, type Command } from '../../domain/command';
import type { CommandInbox } from '../../services/command-inbox';

export const commandFileSchema = z.object({
  id: z.string().check(z.minLength(1)),
  source: z.enum(COMMAND_SOURCES),
  target: z.string(),
  issuedAtMs: z.int().check(z.positive(), z.lt(1e14)),
});

export interface PendingCommand {
  fileName: string;
  command: Command;
}

function parseCommand(text: string): Command {
  const { target, ...fields } = commandFileSchema.parse(JSON.parse(text));
  const parsedTarget = parseCommandTarget(target);
  if (!parsedTarget) throw new Error(`target "${target}" has an unknown verb.`);
  return { ...fields, ...parsedTarget };
}

/** Returns the commands in the order of their presses, and deletes malformed files. */
export function readPendingCommands(inbox: CommandInbox): PendingCommand[] {
  const pendingCommands: PendingCommand[] = [];
  for (const { name, text } of inbox.listFiles()) {
    try {
      pendingCommands.push({ fileName: name, command: parseCommand(text) });
    } catch (error) {
      console.warn(`Deleting the malformed command file "${name}".`, error);
      inbox.deleteFile(name);
    }
  }
  return pendingCommands.sort(
    (first, second) => first.command.issuedAtMs - second.command.issuedAtMs,
  );
}
