import type {Invite, Profile} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, ListRow, Tag} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {space} from '../../../theme';

export function isInvite(person: Invite | Profile): person is Invite {
  return 'expiresAt' in person;
}

/** Two people can share a name, so searches look at the address too. */
export function nameAndAddress({fullName, email}: Invite | Profile): string {
  return `${fullName} ${email}`;
}

interface PersonRowProps {
  person: Invite | Profile;
  onPress?(): void;
}

export function PersonRow({person, onPress}: PersonRowProps): ReactElement {
  const {t} = useTranslation();
  const {fullName, email, role} = person;
  return (
    <ListRow
      title={fullName}
      subtitle={email}
      left={<Avatar name={fullName} />}
      onPress={onPress}>
      <View style={styles.tags}>
        <Tag
          label={t(`common.role.${role}`)}
          tone={role === 'supervisor' ? 'blue' : 'neutral'}
        />
        <Standing person={person} />
      </View>
    </ListRow>
  );
}

function Standing({person}: PersonRowProps): ReactElement | null {
  const {t} = useTranslation();
  const {clock} = useDevice();
  if (!isInvite(person)) {
    return person.active ? null : (
      <Tag tone="red" label={t('setup.people.inactive')} />
    );
  }
  if (person.outOfTries) {
    return <Tag tone="red" label={t('setup.people.inviteOutOfTries')} />;
  }
  return Date.parse(person.expiresAt) > clock.now() ? (
    <Tag tone="amber" label={t('setup.people.invited')} />
  ) : (
    <Tag tone="red" label={t('setup.people.inviteExpired')} />
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
