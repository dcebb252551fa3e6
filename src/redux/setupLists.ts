import {idsIn, type Names, type SetupLists} from '@dayhaul/core';

export const NO_NAMES: Names = {vehicles: [], templates: [], sites: []};

/** Of each kind: more than a driver meets in the 90 days that the phone keeps. */
const MOST_UNLISTED = 3_000;

const alphabet = new Intl.Collator('en', {numeric: true});

/** A later thing takes the place of an earlier one with its id. */
function uniqueById<Thing extends {id: string}>(things: Thing[]): Thing[] {
  return [...new Map(things.map(thing => [thing.id, thing])).values()];
}

function mergedByName<Thing extends {id: string; name: string}>(
  held: Thing[],
  changed: Thing[],
): Thing[] {
  return changed.length === 0
    ? held
    : uniqueById([...held, ...changed]).sort((a, b) =>
        alphabet.compare(a.name, b.name),
      );
}

export function withChanges(
  held: SetupLists | null,
  {vehicles, templates, sites, removed}: SetupLists & {removed: Names},
): SetupLists {
  const gone = idsIn(removed);
  const kept = <Thing extends {id: string}>(things: Thing[] = []): Thing[] =>
    things.filter(({id}) => !gone.has(id));
  return {
    vehicles: uniqueById([...kept(held?.vehicles), ...vehicles]),
    templates: mergedByName(kept(held?.templates), templates),
    sites: mergedByName(kept(held?.sites), sites),
  };
}

/** Whatever the sources name and the lists do not. Later sources are newer. */
export function keepUnlisted(lists: Names, sources: Names[]): Names {
  const listed = idsIn(lists);
  const unlisted = <Thing extends {id: string}>(things: Thing[]): Thing[] =>
    uniqueById(things.filter(({id}) => !listed.has(id))).slice(-MOST_UNLISTED);
  return {
    vehicles: unlisted(sources.flatMap(source => source.vehicles)),
    templates: unlisted(sources.flatMap(source => source.templates)),
    sites: unlisted(sources.flatMap(source => source.sites)),
  };
}
