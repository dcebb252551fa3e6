import {useEffect, useState} from 'react';
import type {Desk, Signal} from '../desk';

const POLL_MS = 1000;

interface DeskHandle {
  /** Null while the dev server does not answer. */
  desk: Desk | null;
  setSignal(signal: Signal): Promise<void>;
}

async function call(method: string, path: string): Promise<Desk | null> {
  const reply = await fetch(path, {method}).catch(() => null);
  return reply?.ok ? reply.json() : null;
}

export function useDesk(phoneName: string): DeskHandle {
  const [desk, setDesk] = useState<Desk | null>(null);
  const path = `/desk?phone=${encodeURIComponent(phoneName)}`;

  useEffect(() => {
    const poll = (): Promise<void> => call('GET', path).then(setDesk);
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [path]);

  return {
    desk,
    setSignal: async signal =>
      setDesk(await call('PUT', `${path}&signal=${signal}`)),
  };
}
