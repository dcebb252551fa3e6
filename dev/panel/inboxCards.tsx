import type {ReactElement} from 'react';
import type {PanelData} from '../panelData';
import type {PhoneState} from '../phone/state';
import {Card, formatTime, type PhoneProps} from './parts';

interface Slip {
  title: string;
  tag: string;
  body: string;
}

function Slips({slips}: {slips: Slip[]}): ReactElement {
  return (
    <ul hidden={slips.length === 0} tabIndex={0}>
      {slips.map(({title, tag, body}, index) => (
        <li key={index}>
          <small>{tag}</small>
          <strong>{title}</strong>
          {body}
        </li>
      ))}
    </ul>
  );
}

const timeOf = (at: number): string => formatTime(at, 'HH:mm');

export function TrayCard({phone, state}: PhoneProps): ReactElement {
  const {service, tray, scheduled} = state;
  const slips = [
    ...tray.map(notice => ({...notice, tag: timeOf(notice.at)})).reverse(),
    ...(service ? [{...service, tag: 'Ongoing'}] : []),
    ...scheduled.map(notice => ({
      ...notice,
      tag: `Scheduled for ${timeOf(notice.at)}`,
    })),
  ];
  return (
    <Card
      title="Notifications"
      hint={slips.length === 0 && 'Reminders show here.'}>
      <Slips slips={slips} />
      {tray.length > 0 && (
        <button onClick={() => phone.store.set({tray: []})}>Clear</button>
      )}
    </Card>
  );
}

export function MailCard({mail}: Pick<PanelData, 'mail'>): ReactElement {
  const slips = mail.map(({to, subject, text}) => ({
    title: subject,
    tag: `To ${to}`,
    body: text,
  }));
  return (
    <Card
      title="Mailbox"
      hint={mail.length === 0 && 'Mailed codes and invites show here.'}>
      <Slips slips={slips.reverse()} />
    </Card>
  );
}

export function SharedCard({
  shared,
  sharedText,
}: Pick<PhoneState, 'shared' | 'sharedText'>): ReactElement {
  return (
    <Card
      title="Shared"
      hint={
        shared.length === 0 && !sharedText && 'What the app shares shows here.'
      }>
      {sharedText && (
        <textarea
          aria-label="Shared text"
          readOnly
          rows={8}
          value={sharedText}
        />
      )}
      {shared.map(({fileName, base64}, index) => {
        const png = `data:image/png;base64,${base64}`;
        return (
          <a
            className="shared"
            key={index}
            href={png}
            download={`${fileName}.png`}>
            <img src={png} alt="" />
            {fileName}.png
          </a>
        );
      })}
    </Card>
  );
}
