import type { CommandSource } from '../../lib/domain/command';
import type { CommandInbox, CommandReply } from '../../lib/services/command-inbox';

export interface CommandFile {
  id: string;
  source: CommandSource;
  target: string;
  issuedAtMs: number;
}

/** Plays the part of the native code: writes command files, wakes the handler and takes replies. */
export class MemoryCommandInbox implements CommandInbox {
  readonly files = new Map<string, string>();
  private readonly replies = new Map<string, CommandReply>();
  private handler: () => Promise<void> = async () => undefined;

  /** Writes the file without waking the app, as when JavaScript fails to start. */
  write(command: CommandFile): void {
    this.files.set(`${command.id}.json`, JSON.stringify(command));
  }

  async send(command: CommandFile): Promise<CommandReply | undefined> {
    this.write(command);
    await this.handler();
    const reply = this.replies.get(command.id);
    this.replies.delete(command.id);
    return reply;
  }

  listFiles(): { name: string; text: string }[] {
    return [...this.files].map(([name, text]) => ({ name, text }));
  }

  deleteFile(name: string): void {
    this.files.delete(name);
  }

  async reply(commandId: string, reply: CommandReply): Promise<void> {
    this.replies.set(commandId, reply);
  }

  setHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }
}
