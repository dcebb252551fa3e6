import {useState, type ReactElement} from 'react';
import type {PanelData} from '../panelData';
import {Card, Choice, type PhoneProps} from './parts';

const FOREIGN_CODE = 'https://example.com/canteen-menu';

export function CameraCard({
  phone,
  state,
  vehicles,
}: PhoneProps & Pick<PanelData, 'vehicles'>): ReactElement {
  const [problem, setProblem] = useState('');

  function holdUp(codeInView: string): void {
    setProblem('');
    phone.store.set({codeInView});
  }

  function holdUpImage(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (file) {
      setProblem('');
      phone
        .scanImage(URL.createObjectURL(file))
        .catch(() => setProblem(`No QR code was found in ${file.name}.`));
      input.value = '';
    }
  }

  return (
    <Card
      title="QR code"
      hint={
        problem ||
        (state.codeInView === null
          ? 'Pick a code to hold in front of the camera.'
          : 'The code stays in view until the scanner reads it.')
      }>
      <div className="chips">
        {[...vehicles, {plate: 'Foreign code', qrPayload: FOREIGN_CODE}].map(
          ({plate, qrPayload}) => (
            <button
              key={qrPayload}
              aria-pressed={state.codeInView === qrPayload}
              onClick={() => holdUp(qrPayload)}>
              {plate}
            </button>
          ),
        )}
        <label className="file">
          Image file…
          <input
            type="file"
            accept="image/*"
            onChange={({target}) => holdUpImage(target)}
          />
        </label>
      </div>
      <form action={form => holdUp(String(form.get('text')))}>
        <input
          name="text"
          aria-label="Text of a code"
          placeholder="Text of a code"
          required
        />
        <button>Hold up</button>
      </form>
      <Choice
        label="Camera"
        value={state.cameraWorks}
        options={{Works: true, Broken: false}}
        onChange={cameraWorks => phone.store.set({cameraWorks})}
      />
    </Card>
  );
}
