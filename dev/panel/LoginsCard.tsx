import {useState, type ReactElement} from 'react';
import type {PanelData} from '../panelData';
import {Card} from './parts';

export function LoginsCard({data}: {data: PanelData}): ReactElement {
  const [copied, setCopied] = useState('');
  const rows = [
    ...data.logins.map(({role, email}) => [role, email]),
    ['password', data.password],
    ['API', data.apiUrl],
  ];

  async function copy(text: string): Promise<void> {
    await navigator.clipboard.writeText(text);
    setCopied(text);
  }

  return (
    <Card
      title="Demo logins"
      hint={copied ? `Copied ${copied}` : 'Click one to copy it.'}>
      {rows.map(([label, text]) => (
        <div className="login" key={text}>
          <span>{label}</span>
          <button onClick={() => copy(text)}>{text}</button>
        </div>
      ))}
    </Card>
  );
}
