import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, LOOKS} from '../../components';
import {useMe} from '../../hooks/useStore';
import type {RootScreenProps} from '../routes';
import {ListScreen} from './components/ListScreen';

export function TemplatesScreen({
  navigation,
}: RootScreenProps<'Templates'>): ReactElement {
  const {t} = useTranslation();
  const {templates} = useMe();
  return (
    <ListScreen
      subject="templates"
      icon="clipboard"
      things={templates}
      nameOf={template => template.name}
      renderRow={template => (
        <ListRow
          {...(template.moment === 'start_day'
            ? LOOKS.start_day
            : LOOKS.trip_end)}
          title={template.name}
          subtitle={t('setup.templates.summary', {
            moment: t(`setup.templates.moment.${template.moment}`),
            count: template.items.length,
          })}
          onPress={() => navigation.navigate('TemplateForm', template)}
        />
      )}
      onAdd={() => navigation.navigate('TemplateForm')}
    />
  );
}
