import type {ItemOf} from '@dayhaul/core';
import type {Kind} from './kind';
import {judgeReference} from './reference';

export const checklist: Kind<ItemOf<'checklist'>> = {
  receive: (arrival, {payload}) =>
    judgeReference(arrival, 'checklistTemplates', payload.templateId),
};
