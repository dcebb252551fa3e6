import {idField} from '@dayhaul/core';
import {useEffect, useState} from 'react';
import {v4 as newId} from 'uuid';
import {z} from 'zod';
import {useSession} from '../context/SessionContext';
import type {Device} from '../device';
import {readRecord} from '../redux/outboxThunks';
import type {Session} from '../session/session';
import {ignoreStorageFailure} from '../storage/disk';
import type {StoredValueKey} from '../storage/storedValues';

interface StoredDraft<Values> {
  /** The id to record the form under, so that submitting it twice saves once. */
  id: string;
  /** What was typed before the form last closed. */
  values?: Values;
}

export interface FormDraft<Values> extends StoredDraft<Values> {
  /** Resolves with false when closing the form would lose the values. */
  keep(values: Values): Promise<boolean>;
  /** The file goes after the next `keep` that succeeds, since until then the stored draft names it. */
  dropPhoto(photoId: string): void;
  /** Call once the form is recorded. A blank draft with a new id takes its place. */
  discard(): void;
}

/** A form's id and typed values, which outlive a restart. Null while they load. */
export function useDraft<Values>(
  name: string,
  schema: z.ZodType<Values>,
): FormDraft<Values> | null {
  const session = useSession();
  const [draft, setDraft] = useState<
    (FormDraft<Values> & {name: string}) | null
  >(null);

  useEffect(() => {
    const {device, storedValues} = session;
    const storageKey: StoredValueKey = `draft/${name}`;
    let current = true;

    function open({id, values}: StoredDraft<Values>, writable: boolean): void {
      const replacedPhotos: string[] = [];
      let discarded = false;

      async function keep(typed: Values): Promise<boolean> {
        if (discarded || !writable) {
          return discarded;
        }
        const unused = replacedPhotos.splice(0);
        try {
          await storedValues.write(storageKey, {id, values: typed});
        } catch (error) {
          ignoreStorageFailure(error);
          replacedPhotos.push(...unused);
          return false;
        }
        removePhotos(device, unused);
        return true;
      }

      function discard(): void {
        discarded = true;
        storedValues.remove(storageKey).catch(ignoreStorageFailure);
        removePhotos(device, replacedPhotos);
        open({id: newId()}, true);
      }

      function dropPhoto(photoId: string): void {
        replacedPhotos.push(photoId);
      }

      if (current) {
        setDraft({name, id, values, keep, discard, dropPhoto});
      }
    }

    // A draft that cannot be read is not written over, and the form still works.
    readDraft(session, storageKey, schema).then(
      stored => open(stored, true),
      () => open({id: newId()}, false),
    );
    return () => {
      current = false;
    };
  }, [session, name, schema]);

  return draft?.name === name ? draft : null;
}

async function readDraft<Values>(
  {store, storedValues}: Session,
  storageKey: StoredValueKey,
  schema: z.ZodType<Values>,
): Promise<StoredDraft<Values>> {
  const stored = await storedValues.read(
    storageKey,
    z.object({id: idField, values: schema.optional()}),
  );
  // After a kill between recording and discarding, its spent id would swallow the next record.
  const spent = stored && (await store.dispatch(readRecord(stored.id)));
  return stored && !spent ? stored : {id: newId()};
}

/** It flushes first, or a power cut could bring back a draft that names them. */
function removePhotos(
  {storage, photos, log}: Device,
  photoIds: string[],
): void {
  for (const photoId of photoIds) {
    storage
      .flush()
      .then(() => photos.remove(photoId))
      .catch(error => log.warn('replaced photo not removed', error));
  }
}
