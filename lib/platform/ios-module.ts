import { requireNativeModule } from 'expo';
import type { CommandReply } from '../services/command-inbox';

interface ShiftCommandsModule {
  addListener(eventName: 'onShiftCommand', listener: () => void): void;
  completeCommand(commandId: string, reply: CommandReply): Promise<void>;
  updateShortcutParameters(): void;
}

/** Throws on every platform but iOS. */
export function getIosModule(): ShiftCommandsModule {
  return requireNativeModule<ShiftCommandsModule>('ShiftCommandsModule');
}
