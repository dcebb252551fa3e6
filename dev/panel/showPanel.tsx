import {createRoot} from 'react-dom/client';
import type {PhoneControls} from '../phone/startPhone';
import {DevPage} from './DevPage';

/** With no phone running in this window, the page frames one. */
export function showPanel(name: string, running: PhoneControls | null): void {
  const root = document.body.appendChild(document.createElement('div'));
  createRoot(root).render(<DevPage name={name} running={running} />);
}
