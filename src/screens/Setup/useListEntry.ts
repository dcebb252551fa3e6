import type {Me} from '@dayhaul/core';
import {useState} from 'react';
import {v4 as newId} from 'uuid';
import {useDeleteFromListMutation, type CompanyList} from '../../api/setup';
import {useShowChange} from './useShowChange';

interface ListEntry<Thing> {
  id: string;
  showSaved(thing: Thing): void;
  remove(): Promise<void>;
}

/** The vehicle, checklist or site that a form edits: a new one unless `existingId` is given. */
export function useListEntry<List extends CompanyList>(
  list: List,
  existingId: string | undefined,
): ListEntry<Me[List][number]> {
  const showChange = useShowChange();
  const [deleteFromList] = useDeleteFromListMutation();
  const [id] = useState(() => existingId ?? newId());

  const replaceWith = (...things: Me[List][number][]): void =>
    showChange(me => ({
      [list]: [...me[list].filter(thing => thing.id !== id), ...things],
    }));

  return {
    id,
    showSaved: replaceWith,
    async remove() {
      await deleteFromList({list, id}).unwrap();
      replaceWith();
    },
  };
}
