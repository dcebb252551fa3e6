import {expect, test} from 'vitest';
import {Rig} from './rig';

test.each([
  ['cache/profile', {me: {profile: {role: 'driver'}}, deactivated: false}],
  ['cache/reminders', {kind: 'overtime'}],
  ['state/settings', {remindersOn: 'no'}],
] as const)(
  '%s of the wrong shape counts as missing, and is logged',
  async (name, value) => {
    const rig = await Rig.signedIn();
    const ids = await rig.startDay(2);
    await rig.phone.session.storedValues.write(name, value);
    await rig.restart();
    await rig.reconnect();

    const log = await rig.phone.session.device.log.recent();
    expect(log).toContain(`stored value not readable {"name":"${name}"`);
    expect(log).not.toContain('a service failed');
    expect(rig.phone.state.settings.remindersOn).toBe(true);
    expect(rig.storedIds).toEqual(ids);
  },
);
