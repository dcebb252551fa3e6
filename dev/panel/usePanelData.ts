import {useEffect, useState} from 'react';
import type {PanelData, Signal} from '../panelData';

const POLL_MS = 1000;

interface PanelDataHandle {
  /** Null while the dev server does not answer. */
  data: PanelData | null;
  setSignal(signal: Signal): Promise<void>;
}

async function call(method: string, path: string): Promise<PanelData | null> {
  const reply = await fetch(path, {method}).catch(() => null);
  return reply?.ok ? reply.json() : null;
}

export function usePanelData(phoneName: string): PanelDataHandle {
  const [data, setPanelData] = useState<PanelData | null>(null);
  const path = `/panel-data?phone=${encodeURIComponent(phoneName)}`;

  useEffect(() => {
    const poll = (): Promise<void> => call('GET', path).then(setPanelData);
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [path]);

  return {
    data,
    setSignal: async signal =>
      setPanelData(await call('PUT', `${path}&signal=${signal}`)),
  };
}
