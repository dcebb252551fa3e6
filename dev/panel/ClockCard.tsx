import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {Card, formatTime, type PhoneProps} from './parts';

const MOVES = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

const WRONG_SETTINGS = {
  'Set 1 h back': -HOUR_MS,
  'Set 3 h ahead': 3 * HOUR_MS,
};

interface Props extends PhoneProps {
  onRestart(): void;
}

export function ClockCard({phone, state, onRestart}: Props): ReactElement {
  const moved = state.clockOffsetMs !== 0;
  const reboot = (): void => {
    phone.clock.reboot();
    onRestart();
  };
  return (
    <Card
      title="Clock"
      hint={
        moved &&
        'The server keeps real time, and flags records from a clock over 5 minutes off.'
      }>
      <time>{formatTime(phone.clock.now(), 'ddd D MMM, HH:mm z')}</time>
      <div className="chips" role="group" aria-label="Let time pass">
        {Object.entries(MOVES).map(([text, ms]) => (
          <button key={text} onClick={() => phone.clock.move(ms)}>
            {text}
          </button>
        ))}
      </div>
      <div className="chips" role="group" aria-label="Set the clock">
        {Object.entries(WRONG_SETTINGS).map(([text, ms]) => (
          <button key={text} onClick={() => phone.clock.misset(ms)}>
            {text}
          </button>
        ))}
        <button
          disabled={!moved}
          onClick={() => phone.clock.misset(-state.clockOffsetMs)}>
          Real time
        </button>
        <button onClick={reboot}>Reboot</button>
      </div>
    </Card>
  );
}
