import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {Card, formatTime, type PhoneProps} from './parts';

const MOVES = {
  '−1 h': -HOUR_MS,
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

export function ClockCard({phone, state}: PhoneProps): ReactElement {
  const moved = state.clockOffsetMs !== 0;
  return (
    <Card
      title="Clock"
      hint={
        moved &&
        'The server keeps real time, and flags records from a clock over 5 minutes off.'
      }>
      <time>{formatTime(phone.clock.now(), 'ddd D MMM, HH:mm z')}</time>
      <div className="chips">
        {Object.entries(MOVES).map(([text, ms]) => (
          <button key={text} onClick={() => phone.clock.move(ms)}>
            {text}
          </button>
        ))}
        <button
          disabled={!moved}
          onClick={() => phone.clock.move(-state.clockOffsetMs)}>
          Real time
        </button>
      </div>
    </Card>
  );
}
