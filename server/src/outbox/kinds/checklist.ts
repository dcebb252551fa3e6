import {photoIdsOf, type ItemOf} from '@dayhaul/core';
import type {Kind} from './kind';
import {judgeReference} from './reference';

export const checklist: Kind<ItemOf<'checklist'>> = {
  receive: (arrival, {payload}) =>
    judgeReference(arrival, 'checklistTemplates', payload.templateId),

  async derive({tx, userId}, record) {
    const {journeyId, templateId, answers, at} = record.payload;
    await tx
      .insertInto('checklistResponses')
      .values({
        driverId: userId,
        id: record.id,
        journeyId,
        templateId,
        answers: JSON.stringify(answers),
        photoIds: photoIdsOf(record),
        submittedAt: at,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  },
};
