import { createStore } from 'zustand/vanilla';

import type { Readable } from '@/lib/readable';
import type { RawMessage, RawNotification } from '@/phone';

import { avatarOf } from './people';
import type { Platform } from './platform';

const MOST_IN_A_THREAD = 50;
const MOST_THREADS = 20;

const CHATS = {
  messages: {
    shape: 'google-messages-sms-en',
    sender: 'Petra Vale',
    lines: [
      'The ferry is running ten minutes late. Meet at the north pier?',
      'I’ve got us two seats on the top deck',
      'Bring a jumper, it’s windy out here',
    ],
  },
  signal: {
    shape: 'signal-message-says-incoming-call-en',
    sender: 'Oskar Fenn',
    lines: [
      'Lunch at the boathouse?',
      'They have the smoked trout today',
      'Table’s booked for one o’clock',
    ],
  },
  whatsApp: {
    shape: 'whatsapp-message-en',
    sender: 'Rhea Dunmore',
    lines: ['Soup or salad?', 'Too slow, it’s soup', 'Can you pick up some bread on the way?'],
  },
};

export interface Thread {
  key: string;
  packageName: string;
  title: string;
  /** One with no sender is the owner's. */
  messages: RawMessage[];
}

export interface Messages {
  /** The latest first. */
  threads: Readable<Thread[]>;
  receive(app: keyof typeof CHATS): void;
  send(key: string, text: string): void;
}

/** Every messaging app at once: a notification that carries messages starts a thread. */
export function startMessages({ sim, commands, shape, post }: Platform): Messages {
  const threads = createStore<Thread[]>(() => []);
  const threadOf = (key: string): Thread | undefined =>
    threads.getState().find((thread) => thread.key === key);
  const received = { messages: 0, signal: 0, whatsApp: 0 };

  function append(thread: Thread, message: RawMessage): void {
    const messages = [...thread.messages, message].slice(-MOST_IN_A_THREAD);
    const others = threads.getState().filter(({ key }) => key !== thread.key);
    threads.setState([{ ...thread, messages }, ...others].slice(0, MOST_THREADS), true);
  }

  function file({ key, packageName, conversationTitle, messages }: RawNotification): void {
    const latest = Array.isArray(messages) ? messages.at(-1) : undefined;
    if (!latest?.sender) return;
    const title = conversationTitle ?? latest.sender;
    append({ key, packageName, title, messages: threadOf(key)?.messages ?? [] }, latest);
  }

  function send(key: string, text: string): void {
    const own = { text, at: sim.clock.now() };
    const thread = threadOf(key);
    if (thread) append(thread, own);

    // Android has apps post their notification again with the reply in it.
    const shown = sim.posted().find((notification) => notification.key === key);
    if (!shown?.messages) return sim.remove(key);
    const messages = [...shown.messages.slice(-1), own];
    post({ ...shown, postedAt: own.at, flags: ['onlyAlertOnce'], text, messages });
  }

  sim.onShadeChange((event) => event.type === 'posted' && file(event.notification));
  commands.subscribe((command) => command.type === 'reply' && send(command.key, command.text));

  return {
    threads,
    send,
    receive(app) {
      const { sender, lines } = CHATS[app];
      const text = lines[received[app]++ % lines.length];
      post(
        shape(CHATS[app].shape, {
          key: `chat-${app}`,
          title: sender,
          text,
          largeIcon: avatarOf(sender),
          messages: [{ sender, text, at: sim.clock.now() }],
        }),
      );
    },
  };
}
