import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompanyList} from '../../../api/setup';
import {FormScreen} from '../../../components';
import type {Submission} from '../../../hooks/useServerForm';
import {DeleteButton, type Deletion} from './DeleteButton';
import {OfflineNotice} from './OfflineNotice';

interface EntryFormScreenProps extends PropsWithChildren, Deletion {
  list: CompanyList;
  /** Undefined for an entry that is being added. */
  savedName: string | undefined;
  form: Submission;
}

/** The frame around the fields of a vehicle, a checklist or a site. */
export function EntryFormScreen({
  list,
  savedName,
  form,
  children,
  ...deletion
}: EntryFormScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormScreen
      title={t(`setup.${list}.${savedName ? 'edit' : 'add'}`)}
      form={form}
      submitLabel={t('common.save')}
      right={
        savedName ? (
          <DeleteButton
            name={savedName}
            consequence={t(`setup.${list}.deleteMessage`)}
            {...deletion}
          />
        ) : null
      }>
      <OfflineNotice />
      {children}
    </FormScreen>
  );
}
