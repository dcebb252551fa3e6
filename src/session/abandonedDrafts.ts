import {DAY_MS, recordsOf, type Journey} from '@dayhaul/core';
import {z} from 'zod';
import type {Device} from '../device';
import type {Outbox} from '../outbox';
import type {Disk} from '../storage/disk';
import {removePhotos} from '../storage/removePhotos';
import {decode, encodeRow, versionedRow} from '../storage/rows';

const ABANDONED_AFTER_MS = 30 * DAY_MS;

const draftRow = versionedRow.extend({
  value: z.object({id: z.string(), values: z.unknown()}),
  /** Set here, and gone again when the form next writes its draft. */
  idleSince: z.number().optional(),
});

/**
 * Removes drafts that have lain untouched for 30 days, with their photos. It
 * must run in the disk's turn, before any form opens.
 */
export async function pruneAbandonedDrafts(
  disk: Disk,
  outbox: Outbox,
  {clock, log, photos}: Device,
): Promise<void> {
  const mayBeDue = outbox.view().journeys.flatMap(openOccasionIds);
  const keys = (await disk.listKeys()).filter(
    key =>
      key.startsWith(disk.keys.storedValue('draft/')) &&
      !mayBeDue.some(id => key.includes(id)),
  );
  for (const [key, row] of Object.entries(await disk.read(keys))) {
    const {value, idleSince} = decode(row, draftRow) ?? {};
    if (!value) {
      continue;
    }
    if (idleSince === undefined) {
      await disk.write({[key]: encodeRow({value, idleSince: clock.now()})});
    } else if (clock.now() - idleSince > ABANDONED_AFTER_MS) {
      // The photos of a draft that was submitted belong to its record.
      const [record] = await outbox.readRecords([value.id]);
      await disk.remove([key]);
      if (!record && !outbox.entry(value.id) && (await disk.flush())) {
        await removePhotos({log, photos}, idsIn(value.values));
      }
    }
  }
}

/** What a checklist can still be due for: an open journey and each of its trips. */
function openOccasionIds(journey: Journey): string[] {
  if (journey.state === 'off') {
    return [];
  }
  const tripIds = recordsOf(journey).flatMap(({kind, payload}) =>
    kind === 'trip_end' ? payload.tripId : [],
  );
  return [journey.journeyId, journey.openTrip?.id ?? [], tripIds].flat();
}

function idsIn(values: unknown): string[] {
  return values instanceof Object
    ? Object.values(values).flatMap(idsIn)
    : [z.uuid().safeParse(values).data ?? []].flat();
}
