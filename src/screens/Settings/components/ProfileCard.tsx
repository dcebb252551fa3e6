import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, ListRow, RowGroup, Tag, Text} from '../../../components';
import {useMe} from '../../../hooks/useStore';
import {space} from '../../../theme';

export function ProfileCard(): ReactElement {
  const {t} = useTranslation();
  const {profile, company} = useMe();
  return (
    <RowGroup>
      <View style={styles.person}>
        <Avatar name={profile.fullName} size={56} />
        <View style={styles.words}>
          <Text variant="title">{profile.fullName}</Text>
          <Text color="muted">{profile.email}</Text>
          <Tag
            tone="blue"
            label={t(`common.role.${profile.role}`)}
            style={styles.role}
          />
        </View>
      </View>
      <ListRow
        icon="business"
        tone="neutral"
        title={company.name}
        subtitle={t('settings.timezone', {timezone: company.timezone})}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  words: {flex: 1},
  role: {marginTop: 6},
});
