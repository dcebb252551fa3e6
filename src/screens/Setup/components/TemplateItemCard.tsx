import {CHECKLIST_ITEM_KINDS, type TemplateInput} from '@dayhaul/core';
import type {PropsWithChildren, ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, FormField, RowGroup, SwitchRow, Text} from '../../../components';
import {size, space} from '../../../theme';
import {ChipGroup} from './ChipGroup';

interface TemplateItemCardProps extends PropsWithChildren {
  control: Control<TemplateInput>;
  index: number;
}

/** One item's fields. The children are the buttons beside its title. */
export function TemplateItemCard({
  control,
  index,
  children,
}: TemplateItemCardProps): ReactElement {
  const {t} = useTranslation();
  const title = t('setup.templates.item', {number: index + 1});
  const kind = useController({control, name: `items.${index}.kind`});
  const required = useController({control, name: `items.${index}.required`});
  return (
    <View role="group" aria-label={title}>
      <RowGroup>
        <View style={styles.question}>
          <View style={styles.header}>
            <Text weight="semiBold" style={styles.title}>
              {title}
            </Text>
            {children}
          </View>
          <FormField
            control={control}
            name={`items.${index}.label`}
            hideLabel
            label={title}
            placeholder={t('setup.templates.itemExample')}
          />
          <ChipGroup label={t('setup.templates.answer')}>
            {CHECKLIST_ITEM_KINDS.map(value => (
              <Chip
                key={value}
                label={t(`setup.templates.kind.${value}`)}
                selected={value === kind.field.value}
                onPress={() => kind.field.onChange(value)}
              />
            ))}
          </ChipGroup>
        </View>
        <SwitchRow
          title={t('setup.templates.required')}
          value={required.field.value}
          onChange={required.field.onChange}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    marginRight: -space.md,
    marginBottom: -space.xs,
  },
  title: {flex: 1},
});
