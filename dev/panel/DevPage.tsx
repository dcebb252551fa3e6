import {useRef, useState, type ReactElement} from 'react';
import type {PhoneControls} from '../phone/startPhone';
import {Panel} from './Panel';

interface Props {
  name: string;
  running: PhoneControls | null;
}

export function DevPage({name, running}: Props): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState(running);
  const [open, setOpen] = useState(false);
  const phoneWindow = (): Window => frame.current?.contentWindow ?? window;

  return (
    <div className="dev-page" data-framed={!running} data-open={open}>
      {!running && (
        <iframe
          ref={frame}
          title={`Phone ${name}`}
          src={`/?bare&phone=${encodeURIComponent(name)}`}
          onLoad={() => setPhone(phoneWindow().phone)}
        />
      )}
      {phone && (open || !running) && (
        <Panel
          name={name}
          phone={phone}
          onRestart={() => phoneWindow().location.reload()}
        />
      )}
      <button
        className="dev-handle"
        aria-label="Dev panel"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      />
    </div>
  );
}
