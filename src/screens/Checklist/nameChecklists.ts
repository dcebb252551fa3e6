import {groupBy, type DueChecklist} from '@dayhaul/core';
import {LOOKS, type IconName} from '../../components';
import {i18n} from '../../i18n';

/** Names each checklist once, however many trips it is due for. */
export function nameChecklists(due: DueChecklist[]): string {
  return [...groupBy(due, ({template}) => template.id).values()]
    .map(same =>
      i18n.t('checklist.named', {
        name: same[0].template.name,
        count: same.length,
      }),
    )
    .join(', ');
}

/** What a driver is told before ending a journey with these still due. */
export function warnOfSkipping(due: DueChecklist[]): {
  icon: IconName;
  title: string;
  message: string;
} {
  const count = due.length;
  return {
    icon: LOOKS.checklist.icon,
    title: i18n.t('home.checklistDue.title', {count}),
    message: i18n.t('home.checklistDue.skipping', {
      count,
      names: nameChecklists(due),
    }),
  };
}
