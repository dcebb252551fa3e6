import {useState, type ReactElement} from 'react';
import {Card, Choice, type PhoneProps} from './parts';

interface Props extends PhoneProps {
  onRestart(): void;
}

export function AppCard({phone, state, onRestart}: Props): ReactElement {
  const [jobRunning, setJobRunning] = useState(false);

  function moveApp(inForeground: boolean | 'closed'): void {
    if (inForeground === 'closed') {
      phone.store.set({appClosed: true});
      onRestart();
    } else {
      phone.store.set({appClosed: false, inForeground});
    }
  }

  async function runJob(): Promise<void> {
    setJobRunning(true);
    await phone.runBackgroundJob();
    setJobRunning(false);
  }

  return (
    <Card
      title="App"
      hint={state.appClosed && 'The job sends and checks with no screen open.'}>
      <Choice
        label="App"
        value={state.appClosed ? 'closed' : state.inForeground}
        options={{Foreground: true, Background: false, Closed: 'closed'}}
        onChange={moveApp}
      />
      <div className="chips">
        <button disabled={jobRunning} onClick={runJob}>
          Run the background job
        </button>
      </div>
    </Card>
  );
}
