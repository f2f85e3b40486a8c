import type { ActionRef, CallVerb, MediaCommand, PermissionName, SystemPage } from '@/phone';

/** Something that Eyot had the phone do to another app or the outside world. */
export type Command =
  | { type: 'action'; key: string; action: ActionRef }
  | { type: 'call'; key: string; verb: CallVerb }
  | { type: 'telecom'; verb: 'answer' | 'end' }
  | { type: 'reply'; key: string; text: string }
  | { type: 'open'; key: string }
  | { type: 'launch'; packageName: string }
  | { type: 'media'; sessionId: string; verb: MediaCommand }
  | { type: 'seek'; sessionId: string; positionMs: number }
  | { type: 'shade' | 'notice' | 'weather' };

/** A system screen that Eyot asked for. */
export type PageRequest =
  | { page: 'permission'; name: PermissionName }
  | { page: SystemPage }
  | { page: 'notificationSettings'; packageName: string }
  | { page: 'link'; url: string };

export function wordsOf(command: Command): string {
  switch (command.type) {
    case 'action':
      return `action ${command.key} ${command.action}`;
    case 'call':
      return `call ${command.key} ${command.verb}`;
    case 'reply':
      return `reply ${command.key} ${command.text}`;
    case 'open':
      return `open ${command.key}`;
    case 'launch':
      return `launch ${command.packageName}`;
    case 'telecom':
    case 'media':
      return `${command.type} ${command.verb}`;
    case 'seek':
      return `media seek ${Math.round(command.positionMs)}`;
    default:
      return command.type;
  }
}
