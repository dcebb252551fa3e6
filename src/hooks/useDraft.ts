import {useEffect, useState} from 'react';
import {v4 as newId} from 'uuid';
import {useSession} from '../context/SessionContext';
import type {Outbox} from '../outbox';
import {ignoreStorageFailure} from '../storage/disk';
import type {StoredValueKey} from '../storage/storedValues';

interface StoredDraft<Values> {
  /** The id to record the form under, so that submitting it twice saves once. */
  id: string;
  /** What was typed before the form last closed. */
  values?: Values;
}

export interface FormDraft<Values> extends StoredDraft<Values> {
  keep(values: Values): void;
  /** Call once the form is recorded. A blank draft with a new id takes its place. */
  discard(): void;
}

/** A form's id and typed values, which outlive a restart. Null while they load. */
export function useDraft<Values>(name: string): FormDraft<Values> | null {
  const {outbox} = useSession();
  const [draft, setDraft] = useState<
    (FormDraft<Values> & {name: string}) | null
  >(null);

  useEffect(() => {
    const storageKey: StoredValueKey = `draft/${name}`;
    let current = true;

    function open({id, values}: StoredDraft<Values>, writable: boolean): void {
      let keeping = writable;
      const keep = (typed: Values): void => {
        if (keeping) {
          outbox.storedValues
            .write(storageKey, {id, values: typed})
            .catch(ignoreStorageFailure);
        }
      };
      const discard = (): void => {
        keeping = false;
        outbox.storedValues.remove(storageKey).catch(ignoreStorageFailure);
        open({id: newId()}, true);
      };
      if (current) {
        setDraft({name, id, values, keep, discard});
      }
    }

    // A draft that cannot be read is not written over, and the form still works.
    readDraft<Values>(outbox, storageKey).then(
      stored => open(stored, true),
      () => open({id: newId()}, false),
    );
    return () => {
      current = false;
    };
  }, [outbox, name]);

  return draft?.name === name ? draft : null;
}

async function readDraft<Values>(
  outbox: Outbox,
  storageKey: StoredValueKey,
): Promise<StoredDraft<Values>> {
  const stored =
    await outbox.storedValues.read<StoredDraft<Values>>(storageKey);
  // After a kill between recording and discarding, its spent id would swallow the next record.
  const spent = stored && (await outbox.readRecords([stored.id])).length > 0;
  return stored && !spent ? stored : {id: newId()};
}
