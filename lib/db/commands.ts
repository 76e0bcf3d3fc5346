import { desc, eq, isNotNull } from 'drizzle-orm/sql';
import { commands } from '../../drizzle/schema';
import type { Command, CommandNotice } from '../domain/command';
import type { Orm } from './database';

export async function isCommandRecorded(orm: Orm, commandId: string): Promise<boolean> {
  const rows = await orm.select().from(commands).where(eq(commands.id, commandId));
  return rows.length > 0;
}

export async function recordCommand(
  orm: Orm,
  command: Command,
  notice: CommandNotice | null,
): Promise<void> {
  await orm.insert(commands).values({ id: command.id, issuedAt: command.issuedAtMs, notice });
}

export async function findLatestNotice(orm: Orm): Promise<CommandNotice | null> {
  const [row] = await orm
    .select()
    .from(commands)
    .where(isNotNull(commands.notice))
    .orderBy(desc(commands.issuedAt))
    .limit(1);
  return row?.notice ?? null;
}

/** Clears `notice` from every command that has it, because several can name the same shift. */
export async function clearNotice(orm: Orm, notice: CommandNotice): Promise<void> {
  await orm.update(commands).set({ notice: null }).where(eq(commands.notice, notice));
}

export async function deleteAllCommands(orm: Orm): Promise<void> {
  await orm.delete(commands);
}
