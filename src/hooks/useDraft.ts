import {useEffect, useState} from 'react';
import {v4 as newId} from 'uuid';
import {useSession} from '../context/SessionContext';
import {ignoreStorageFailure, type MemoName, type Outbox} from '../outbox';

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
    const memo: MemoName = `draft/${name}`;
    let current = true;

    function open({id, values}: StoredDraft<Values>, writable: boolean): void {
      let keeping = writable;
      const keep = (typed: Values): void => {
        if (keeping) {
          outbox.memos
            .write(memo, {id, values: typed})
            .catch(ignoreStorageFailure);
        }
      };
      const discard = (): void => {
        keeping = false;
        outbox.memos.remove(memo).catch(ignoreStorageFailure);
        open({id: newId()}, true);
      };
      if (current) {
        setDraft({name, id, values, keep, discard});
      }
    }

    // A draft that cannot be read is not written over, and the form still works.
    readDraft<Values>(outbox, memo).then(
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
  memo: MemoName,
): Promise<StoredDraft<Values>> {
  const stored = await outbox.memos.read<StoredDraft<Values>>(memo);
  // After a kill between recording and discarding, its spent id would swallow the next record.
  const spent = stored && (await outbox.readRecords([stored.id])).length > 0;
  return stored && !spent ? stored : {id: newId()};
}
