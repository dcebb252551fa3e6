import {formatPosition, siteForm} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveSiteMutation} from '../../api/setup';
import {FormField} from '../../components';
import type {RootScreenProps} from '../routes';
import {Assignments} from './components/Assignments';
import {EntryFormScreen} from './components/EntryFormScreen';
import {DEFAULT_RADIUS_M, PlaceFields} from './components/PlaceFields';
import {useListEntry} from './useListEntry';
import {useSetupForm} from './useSetupForm';

export function SiteFormScreen({
  route: {params: existing},
}: RootScreenProps<'SiteForm'>): ReactElement {
  const {t} = useTranslation();
  const [saveSite] = useSaveSiteMutation();
  const {id, showSaved, remove} = useListEntry('sites', existing?.id);

  const {control, finish, ...form} = useSetupForm(
    siteForm,
    {
      name: existing?.name ?? '',
      position: existing ? formatPosition(existing) : '',
      radiusM: String(existing?.radiusM ?? DEFAULT_RADIUS_M),
      assignments: existing?.assignments ?? [],
    },
    async (site, base) => {
      // The field shows a rounded position, which must not pass for an edit.
      const {lat, lng} =
        existing && formatPosition(existing) === formatPosition(site)
          ? existing
          : site;
      showSaved(await saveSite({id, ...site, lat, lng, base}).unwrap());
      return {message: t('setup.saved', {name: site.name})};
    },
    existing,
  );

  return (
    <EntryFormScreen
      list="sites"
      savedName={existing?.name}
      form={form}
      remove={remove}
      onDeleted={finish}>
      <FormField
        control={control}
        name="name"
        label={t('setup.sites.name')}
        placeholder={t('setup.sites.nameExample')}
      />
      <PlaceFields control={control} id={id} />
      <Assignments control={control} />
    </EntryFormScreen>
  );
}
