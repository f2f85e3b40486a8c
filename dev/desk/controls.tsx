import type { ReactNode } from 'react';

import type { GlyphName } from '../art/glyphs';
import { Glyph } from '../parts/Glyph';
import { useDesk, usePhoneState } from '../parts/useDesk';
import type { PhoneState } from '../phone/state';

interface PanelProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, actions, children }: PanelProps): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <header className="line">
        <h2 className="grow">{title}</h2>
        {actions}
      </header>
      <div className="card">{children}</div>
    </section>
  );
}

interface GroupProps {
  title: string;
  glyph: GlyphName;
  children: ReactNode;
}

export function Group({ title, glyph, children }: GroupProps): ReactNode {
  return (
    <div className="group" role="group" aria-label={title}>
      <h3>
        <Glyph name={glyph} />
        {title}
      </h3>
      <div className="chips">{children}</div>
    </div>
  );
}

interface ActionProps {
  label: string;
  disabled?: boolean;
  onPress(): unknown;
}

export function Action({ label, disabled, onPress }: ActionProps): ReactNode {
  return (
    <button className="chip" disabled={disabled} onClick={() => onPress()}>
      {label}
    </button>
  );
}

interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Toggle({ label, on, onChange }: ToggleProps): ReactNode {
  return (
    <button className="chip" aria-pressed={on} onClick={() => onChange(!on)}>
      {label}
    </button>
  );
}

interface FactToggleProps {
  label: string;
  fact: {
    [Key in keyof PhoneState]: PhoneState[Key] extends boolean ? Key : never;
  }[keyof PhoneState];
  /** The label names the fact's opposite. */
  inverted?: boolean;
}

export function FactToggle({ label, fact, inverted = false }: FactToggleProps): ReactNode {
  const { sim } = useDesk();
  const value = usePhoneState()[fact];
  return (
    <Toggle label={label} on={value !== inverted} onChange={() => sim.set({ [fact]: !value })} />
  );
}

interface ChoiceProps<Value extends string> {
  value: Value;
  labels: Record<Value, string>;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  value,
  labels,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <div className="choice">
      {(Object.keys(labels) as Value[]).map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {labels[option]}
        </button>
      ))}
    </div>
  );
}
