import {
  plateOf,
  type EntryType,
  type EventPayload,
  type Item,
  type ItemKind,
  type Names,
} from '@dayhaul/core';
import {i18n} from '.';
import {describeMessage} from './describeAdjustment';
import {formatKm} from './format';

export interface ItemWords {
  /** Picks the icon. */
  type: EntryType | ItemKind;
  title: string;
  detail?: string | null;
}

/** One record in a driver's words. */
export function describeItem({kind, payload}: Item, names: Names): ItemWords {
  const plain = {type: kind, title: i18n.t(`common.itemKind.${kind}`)};
  switch (kind) {
    case 'event':
      return describeEvent(payload, names);
    case 'trip_end':
      return {...plain, detail: formatKm(payload.endOdometer)};
    case 'checklist':
      return {
        ...plain,
        detail: names.templates.find(({id}) => id === payload.templateId)?.name,
      };
    case 'visit':
      return {
        type: kind,
        title: i18n.t(`sync.item.${payload.step}`),
        detail: names.sites.find(({id}) => id === payload.siteId)?.name,
      };
    case 'message':
      return {
        ...plain,
        detail: describeMessage(payload) || i18n.t('sync.item.photo'),
      };
    case 'logout':
      return plain;
  }
}

function describeEvent(
  {type, bind, note}: EventPayload,
  names: Names,
): ItemWords {
  switch (type) {
    case 'start_day':
    case 'end_day':
      return {
        type,
        title: i18n.t(`common.entryType.${type}`),
        detail: bind && plateOf(bind, names.vehicles),
      };
    case 'clock_set':
      return {type, title: i18n.t('sync.item.clock_set')};
    case 'note_deleted':
      return {type: 'other', title: i18n.t('sync.item.note_deleted')};
    case 'undo':
      return {type: 'event', title: i18n.t('sync.item.undo')};
    case 'working':
    case 'other':
      return {type, title: i18n.t(`sync.item.${type}`), detail: note};
    default:
      return {
        type,
        title: i18n.t('sync.item.started', {
          activity: i18n.t(`common.state.${type}`),
        }),
      };
  }
}
