import type {ReactElement} from 'react';
import type {PermissionName} from '../../src/device';
import {Card, Choice, type PhoneProps} from './parts';

const PERMISSIONS: Record<string, PermissionName> = {
  Camera: 'camera',
  Location: 'location',
  Alerts: 'notifications',
  Alarms: 'alarms',
};

export function PermissionsCard({phone, state}: PhoneProps): ReactElement {
  return (
    <Card
      title="Permissions"
      hint={
        state.settingsOpened
          ? 'The app opened the phone’s settings. Make the change here.'
          : '“Ask” says yes when the app asks.'
      }>
      {Object.entries(PERMISSIONS).map(([label, name]) => (
        <Choice
          key={name}
          label={label}
          value={state.permissions[name]}
          options={{
            Ask: 'ask',
            Allow: 'granted',
            Deny: 'denied',
            Block: 'blocked',
          }}
          onChange={setting => phone.permissions.change(name, setting)}
        />
      ))}
    </Card>
  );
}
