export type CommandReply = {
  status: 'done' | 'refused' | 'jobRequired' | 'confirmationRequired';
  /** The sentence to speak or show. */
  text: string;
  /** The command to send if the user confirms. */
  confirmTarget?: string;
};

/** The directory into which native code writes one file per widget press or voice action. */
export interface CommandInbox {
  listFiles(): { name: string; text: string }[];
  deleteFile(name: string): void;
  /** Returns the result to the native caller, if it is still waiting. */
  reply(commandId: string, reply: CommandReply): Promise<void>;
  /** Sets the function that native code runs, and keeps the process alive for, after a write. */
  setHandler(handler: () => Promise<void>): void;
}
