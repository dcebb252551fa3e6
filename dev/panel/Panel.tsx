import {useEffect, useSyncExternalStore, type ReactElement} from 'react';
import type {Signal} from '../panelData';
import {AppCard} from './AppCard';
import {CameraCard} from './CameraCard';
import {ClockCard} from './ClockCard';
import {GpsCard} from './GpsCard';
import {MailCard, SharedCard, TrayCard} from './inboxCards';
import {LoginsCard} from './LoginsCard';
import {Card, Choice, type PhoneProps} from './parts';
import {PermissionsCard} from './PermissionsCard';
import {usePanelData} from './usePanelData';

interface Props extends Pick<PhoneProps, 'phone'> {
  name: string;
  onRestart(): void;
}

const SIGNAL_HINTS: Partial<Record<Signal, string>> = {
  bad: 'Everything is slow, and connections break at random.',
  thin: '32 kbit/s up and 64 down, with a round trip of 600 ms.',
  hills: '2G for 20 seconds, and then no signal for 40.',
};

export function Panel({name, phone, onRestart}: Props): ReactElement {
  const state = useSyncExternalStore(phone.store.subscribe, phone.store.get);
  const {data, setSignal} = usePanelData(name);
  const nextPhone = (Number(name) || 0) + 1;

  useEffect(() => {
    void phone.noticeSignal();
  }, [phone, data?.hasSignal]);

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <header>
        <h1>
          Dayhaul <span>Phone {name}</span>
        </h1>
        <a href={`/?phone=${nextPhone}`} target="_blank">
          Open phone {nextPhone}
        </a>
        <button onClick={onRestart}>Restart the app</button>
      </header>
      {data ? (
        <div className="cards">
          <LoginsCard data={data} />
          <Card title="Phone" hint={SIGNAL_HINTS[data.signal]}>
            <Choice
              label="Network"
              value={data.signal}
              options={{
                Good: 'good',
                Bad: 'bad',
                '2G': 'thin',
                Hills: 'hills',
                'Airplane mode': 'none',
              }}
              onChange={setSignal}
            />
            <Choice
              label="Disk"
              value={state.disk}
              options={{Healthy: 'working', Full: 'full', Failing: 'failing'}}
              onChange={disk => phone.store.set({disk})}
            />
          </Card>
          <AppCard phone={phone} state={state} onRestart={onRestart} />
          <PermissionsCard phone={phone} state={state} />
          <CameraCard phone={phone} state={state} vehicles={data.vehicles} />
          <GpsCard phone={phone} state={state} sites={data.sites} />
          <ClockCard phone={phone} state={state} onRestart={onRestart} />
          <TrayCard phone={phone} state={state} />
          <MailCard mail={data.mail} />
          <SharedCard shared={state.shared} sharedText={state.sharedText} />
        </div>
      ) : (
        <p className="hint">Waiting for the server that npm run dev starts.</p>
      )}
    </aside>
  );
}
