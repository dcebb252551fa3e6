import {i18n} from '.';
import type {Notice} from '../device';
import type {notices} from './en';

export function describeNotice(id: keyof typeof notices): Notice {
  return {
    id,
    title: i18n.t(`notices.${id}.title`),
    body: i18n.t(`notices.${id}.body`),
  };
}
