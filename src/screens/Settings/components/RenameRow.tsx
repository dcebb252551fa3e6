import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import type {SetupRoutes} from '../../Setup/routes';

export function RenameRow(named: SetupRoutes['Rename']): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={named.personId ? 'person' : 'business'}
      title={t(
        named.personId ? 'setup.rename.own' : 'setup.rename.company.title',
      )}
      onPress={() => navigation.navigate('Rename', named)}
    />
  );
}
