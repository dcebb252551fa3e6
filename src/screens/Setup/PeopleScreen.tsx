import type {Invite, Profile} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePeopleQuery} from '../../api/setup';
import {Button, QueryPlaceholder, RowGroup, Sheet} from '../../components';
import {useMe} from '../../hooks/useStore';
import type {RootScreenProps} from '../routes';
import {ActivationButton} from './components/ActivationButton';
import {ListScreen} from './components/ListScreen';
import {isInvite, nameAndAddress, PersonRow} from './components/PersonRow';

/** Open invites come first and deactivated people last. */
function rankOf(person: Invite | Profile): number {
  return isInvite(person) ? -1 : Number(!person.active);
}

export function PeopleScreen({
  navigation,
}: RootScreenProps<'People'>): ReactElement {
  const {t} = useTranslation();
  const {profile} = useMe();
  const {data, ...query} = usePeopleQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [opened, setOpened] = useState<Profile | null>(null);
  const [sheetVisible, setSheetVisible] = useState(false);
  const closeSheet = (): void => setSheetVisible(false);
  const others = data
    ? [...data.invites, ...data.users.filter(({id}) => id !== profile.id)]
    : [];

  function open(person: Invite | Profile): void {
    if (isInvite(person)) {
      navigation.navigate('InviteForm', person);
    } else {
      setOpened(person);
      setSheetVisible(true);
    }
  }

  function rename({id, fullName}: Profile): void {
    closeSheet();
    navigation.navigate('Rename', {personId: id, name: fullName});
  }

  return (
    <>
      <ListScreen
        subject="people"
        icon="people"
        things={others}
        nameOf={nameAndAddress}
        rankOf={rankOf}
        renderRow={person => (
          <PersonRow person={person} onPress={() => open(person)} />
        )}
        placeholder={data ? undefined : <QueryPlaceholder {...query} />}
        onAdd={() => navigation.navigate('InviteForm')}
      />
      {opened && (
        <Sheet
          visible={sheetVisible}
          title={t(`common.role.${opened.role}`)}
          onClose={closeSheet}>
          <RowGroup>
            <PersonRow person={opened} />
          </RowGroup>
          <Button
            variant="secondary"
            label={t('setup.rename.person.title')}
            onPress={() => rename(opened)}
          />
          <ActivationButton person={opened} onChanged={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
