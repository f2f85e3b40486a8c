import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { appIconId, type InstalledApp } from '@/phone';

import { avatarOf } from '../../apps/people';
import { Picture } from '../../parts/Picture';
import { useDesk } from '../../parts/useDesk';
import { RoundButton } from '../RoundButton';

export function MessagesApp({ packageName, label }: InstalledApp): ReactNode {
  const { messages } = useDesk().apps;
  const threads = useStore(messages.threads).filter((each) => each.packageName === packageName);
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const thread = threads.find(({ key }) => key === chosenKey) ?? threads[0];

  if (!thread) {
    return (
      <div className="sheet centred">
        <Picture id={appIconId(packageName)} size={72} />
        <h1>No chats yet</h1>
        <small>Raise a message from the desk, and it appears in {label}.</small>
      </div>
    );
  }

  const send = (form: FormData): void => messages.send(thread.key, String(form.get('text')));

  return (
    <div className="sheet chat">
      <header className="line">
        <Picture id={avatarOf(thread.title)} size={44} />
        <div className="grow">
          <h1>{thread.title}</h1>
          <small>{label}</small>
        </div>
        {threads
          .filter((other) => other !== thread)
          .slice(0, 3)
          .map(({ key, title }) => (
            <button key={key} aria-label={title} onClick={() => setChosenKey(key)}>
              <Picture id={avatarOf(title)} size={32} />
            </button>
          ))}
      </header>
      <div className="thread">
        <ol>
          {thread.messages.map(({ sender, text }, index) => (
            <li key={index} className={sender ? '' : 'own blue'}>
              {text}
            </li>
          ))}
        </ol>
      </div>
      <form className="line" action={send}>
        <input
          className="pill grow"
          name="text"
          aria-label="Message"
          placeholder="Message"
          autoComplete="off"
          required
        />
        <RoundButton label="Send" glyph="arrow-up" look="blue" />
      </form>
    </div>
  );
}
