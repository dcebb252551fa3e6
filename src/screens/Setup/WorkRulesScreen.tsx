import {workRuleForm} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSaveWorkRuleMutation} from '../../api/setup';
import {FormField, FormScreen, RowGroup, SwitchRow} from '../../components';
import {useMe} from '../../hooks/useStore';
import {formatMinutes} from '../../i18n/format';
import {OfflineNotice} from './components/OfflineNotice';
import {useSetupForm} from './useSetupForm';
import {useShowChange} from './useShowChange';

const DURATIONS = [
  'dailyStandardMin',
  'maxContinuousDriveMin',
  'minBreakMin',
  'mealMin',
] as const;

export function WorkRulesScreen(): ReactElement {
  const {t} = useTranslation();
  const {workRule} = useMe();
  const [saveWorkRule] = useSaveWorkRuleMutation();
  const showChange = useShowChange();

  const {control, ...form} = useSetupForm(
    workRuleForm,
    {
      ...Object.fromEntries(
        DURATIONS.map(name => [name, String(workRule[name])]),
      ),
      overtimeAlert: workRule.overtimeAlert,
    },
    async (rule, base) => {
      const saved = await saveWorkRule({...rule, base}).unwrap();
      showChange(() => ({workRule: saved}));
      return {message: t('setup.saved', {name: t('setup.rules.title')})};
    },
    workRule,
  );
  const typed = useWatch({control});
  const alert = useController({control, name: 'overtimeAlert'}).field;

  // Shown beside the number, so that an 8 meant as hours is noticed.
  function readBack(name: (typeof DURATIONS)[number]): string {
    const minutes = workRuleForm.shape[name].safeParse(typed[name]).data;
    return minutes ? formatMinutes(minutes) : '';
  }

  return (
    <FormScreen
      title={t('setup.rules.title')}
      form={form}
      submitLabel={t('common.save')}>
      <OfflineNotice />
      {DURATIONS.map(name => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`setup.rules.${name}.label`)}
          hint={t(`setup.rules.${name}.hint`)}
          suffix={readBack(name)}
          inputMode="numeric"
        />
      ))}
      <RowGroup>
        <SwitchRow
          icon="alarm"
          title={t('setup.rules.overtimeAlert')}
          subtitle={t('setup.rules.overtimeAlertDetail')}
          value={alert.value}
          onChange={alert.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}
