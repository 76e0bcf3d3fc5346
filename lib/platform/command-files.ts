import { Directory, File, Paths } from 'expo-file-system';
import type { CommandInbox } from '../services/command-inbox';

export function getCommandDirectory(): Directory {
  return new Directory(Paths.document, 'pending-commands');
}

export const commandFiles: Pick<CommandInbox, 'listFiles' | 'deleteFile'> = {
  listFiles() {
    const directory = getCommandDirectory();
    // Native code writes under another extension and then renames, so a .json file is complete.
    return (directory.exists ? directory.list() : [])
      .filter((entry): entry is File => entry instanceof File && entry.extension === '.json')
      .map((file) => ({ name: file.name, text: file.textSync() }));
  },
  deleteFile: (name) => new File(getCommandDirectory(), name).delete(),
};
