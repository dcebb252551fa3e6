import {
  isWorkRecord,
  itemSchema,
  planTap,
  toInstant,
  withoutNote,
  type PlannedItem,
  type Item,
  type Tap,
  type TapContext,
} from '@dayhaul/core';
import type {Namespace} from './namespace';
import {entryFor} from './queue';

type Circumstances = Pick<TapContext, 'now' | 'uptime' | 'lastFix' | 'newId'>;

/**
 * Checks a tap, writes all of its rows in one transaction, and only then lets
 * memory know. It must run in the disk's turn.
 */
export async function saveTap(
  namespace: Namespace,
  tap: Tap,
  circumstances: Circumstances,
): Promise<Item[]> {
  const {journal, queue, logout, journeys, numbering} = namespace;
  const saved =
    tap.id && journal.has(tap.id) ? await journal.read([tap.id]) : [];
  if (saved.length > 0) {
    return saved;
  }
  // A damaged row stays on disk under its id, so the form is saved under a new one.
  const formId = tap.id && journal.unreadable.has(tap.id) ? undefined : tap.id;

  const [named] =
    tap.type === 'delete_note' ? await journal.read([tap.eventId]) : [];
  const notedEvent = named?.kind === 'event' ? named : undefined;
  const planned = planTap(tap, {
    ...circumstances,
    installId: numbering.installId,
    journey: journeys.open,
    journeys: journeys.all,
    notedEvent,
  });
  const items = await toItems(planned, formId, namespace, circumstances);
  if (items.length === 0) {
    return items;
  }

  if (tap.type === 'logout') {
    await logout.save(items[0], false, numbering.row());
    return items;
  }

  const records = items.filter(item => item.kind !== 'logout');
  const entries = records.map(entryFor);
  const blanked = notedEvent ? [withoutNote(notedEvent)] : [];
  await numbering.alongside(counterRow =>
    journal.write([...records, ...blanked], {
      ...counterRow,
      ...queue.rowsOf(entries),
    }),
  );

  queue.add(entries);
  journeys.append(records.filter(isWorkRecord));
  journeys.merge(blanked);
  return items;
}

/** The form's id goes to the last record, which is the one that the user asked for. */
async function toItems(
  planned: PlannedItem[],
  formId: string | undefined,
  {numbering, journeys}: Namespace,
  {now, uptime, newId}: Circumstances,
): Promise<Item[]> {
  const firstSeq = await numbering.take(planned.length);
  const lastOfOtherInstall = (journeyId: string): string | undefined => {
    const journey = journeys.all.find(it => it.journeyId === journeyId);
    const last = journey?.steps.at(-1)?.record;
    return last?.installId === numbering.installId ? undefined : last?.id;
  };
  return planned.map((content, index) =>
    itemSchema.parse({
      v: 1,
      id: (index === planned.length - 1 && formId) || newId(),
      installId: numbering.installId,
      seq: firstSeq + index,
      createdAt: toInstant(now),
      ...('journeyId' in content.payload && {
        uptime,
        follows: lastOfOtherInstall(content.payload.journeyId),
      }),
      ...content,
    }),
  );
}
