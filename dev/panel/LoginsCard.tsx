import {useState, type ReactElement} from 'react';
import type {Desk} from '../desk';
import {Card} from './parts';

export function LoginsCard({desk}: {desk: Desk}): ReactElement {
  const [copied, setCopied] = useState('');
  const rows = [
    ...desk.logins.map(({role, email}) => [role, email]),
    ['password', desk.password],
    ['API', desk.apiUrl],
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
