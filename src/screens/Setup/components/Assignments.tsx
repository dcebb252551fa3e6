import type {Assignment} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePeopleQuery} from '../../../api/setup';
import {
  Avatar,
  Button,
  FieldError,
  IconButton,
  ListRow,
  RowGroup,
  SectionTitle,
  Sheet,
  Text,
} from '../../../components';
import {formatDate} from '../../../i18n/format';
import {AssignmentPicker} from './AssignmentPicker';
import type {SiteControl} from './PlaceFields';

const keyOf = ({driverId, date}: Assignment): string =>
  `${driverId} ${date ?? ''}`;

export function Assignments({control}: {control: SiteControl}): ReactElement {
  const {t} = useTranslation();
  const {data: people} = usePeopleQuery();
  const {field, fieldState} = useController({control, name: 'assignments'});
  const [picking, setPicking] = useState(false);
  const assignments = field.value ?? [];

  const without = (unwanted: Assignment): Assignment[] =>
    assignments.filter(other => keyOf(other) !== keyOf(unwanted));

  const rows = assignments.map(assignment => {
    const name =
      people?.users.find(user => user.id === assignment.driverId)?.fullName ??
      t('common.role.driver');
    const when = assignment.date
      ? formatDate(assignment.date)
      : t('setup.sites.everyDay');
    return (
      <ListRow
        key={keyOf(assignment)}
        title={name}
        subtitle={when}
        left={<Avatar name={name} size={36} />}
        right={
          <IconButton
            icon="close"
            color="red"
            label={t('setup.sites.unassign', {name, when})}
            onPress={() => field.onChange(without(assignment))}
          />
        }
      />
    );
  });

  return (
    <>
      <SectionTitle>{t('setup.sites.assignments')}</SectionTitle>
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Text color="muted">{t('setup.sites.unassigned')}</Text>
      )}
      <FieldError message={fieldState.error?.message} />
      <Button
        small
        variant="secondary"
        icon="person-add-outline"
        label={t('setup.sites.assign')}
        onPress={() => setPicking(true)}
      />
      <Sheet
        visible={picking}
        title={t('setup.sites.assign')}
        onClose={() => setPicking(false)}>
        <AssignmentPicker
          onPick={assignment => {
            field.onChange([...without(assignment), assignment]);
            setPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
