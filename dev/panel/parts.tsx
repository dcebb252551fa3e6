import moment from 'moment-timezone';
import type {ReactElement, ReactNode} from 'react';
import {COMPANY} from '../demo/company';
import type {PhoneControls} from '../phone/startPhone';
import type {PhoneState} from '../phone/state';

export interface PhoneProps {
  phone: PhoneControls;
  state: PhoneState;
}

/** The app tells the company's time, so the panel does too. */
export const formatTime = (time: number, format: string): string =>
  moment.tz(time, COMPANY.timezone).format(format);

interface CardProps {
  title: string;
  hint?: string | false;
  children?: ReactNode;
}

export function Card({title, hint, children}: CardProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {hint && <p className="hint">{hint}</p>}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** By the text on each one's button. */
  options: Record<string, NoInfer<Value>>;
  onChange(value: NoInfer<Value>): void;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="choice" role="group" aria-label={label}>
      <span>{label}</span>
      <div>
        {Object.entries(options).map(([text, option]) => (
          <button
            key={text}
            aria-pressed={option === value}
            onClick={() => onChange(option)}>
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
