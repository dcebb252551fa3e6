import type {Item, ItemKind, ItemOf} from '@dayhaul/core';
import {checklist} from './checklist';
import {event} from './event';
import type {Kind} from './kind';
import {logout} from './logout';
import {message} from './message';
import {tripEnd} from './tripEnd';
import {visit} from './visit';

const KINDS: {[Name in ItemKind]: Kind<ItemOf<Name>>} = {
  event,
  trip_end: tripEnd,
  checklist,
  visit,
  message,
  logout,
};

export function kindOf(item: Item): Kind<Item> {
  return KINDS[item.kind];
}
