import {idField, instantField} from '@dayhaul/core';
import {z} from 'zod';
import {i18n} from '../../i18n';

export interface Fact {
  label: string;
  value: string;
}

export interface RefusedContent {
  title: string;
  facts: Fact[];
}

const DEEPEST = 4;
const MOST_FACTS = 100;
const LONGEST_VALUE = 4000;
const UNTOLD = ['gpsWeak', 'method', 'source', 'noteDeleted'];

const sentItem = z.object({
  kind: z.string().catch(''),
  payload: z.looseObject({}),
});
const answer = z.object({label: z.string(), value: z.unknown()});

/** What a refused item says, in words. Nothing about its shape can be relied on. */
export function readRefused(
  content: string,
  formatTime: (time: string) => string,
): RefusedContent {
  const words = i18n.t('review.refused', {returnObjects: true});
  const item = sentItem.safeParse(parseJson(content)).data;

  function inWords(value: unknown, name: string): string {
    if (typeof value === 'boolean') {
      return value ? words.yes : words.no;
    }
    const text = String(value);
    if (name === 'at' && instantField.safeParse(text).success) {
      return formatTime(text);
    }
    const actions = i18n.t('common.entryType', {returnObjects: true});
    return (
      (name === 'type' && lookUp(actions, text)) || text.slice(0, LONGEST_VALUE)
    );
  }

  function factsOf(value: unknown, name: string, depth: number): Fact[] {
    const answered = answer.safeParse(value).data;
    if (value === null || value === undefined || depth > DEEPEST) {
      return [];
    }
    if (answered) {
      const isPhoto = idField.safeParse(answered.value).success;
      return factsOf(isPhoto || answered.value, answered.label, depth + 1);
    }
    if (typeof value === 'object') {
      return Object.entries(value)
        .filter(([key]) => !UNTOLD.includes(key) && !/^id$|Id$/.test(key))
        .slice(0, MOST_FACTS)
        .flatMap(([key, inner]) => factsOf(inner, key, depth + 1));
    }
    return [
      {label: lookUp(words.field, name) ?? name, value: inWords(value, name)},
    ];
  }

  const kinds = i18n.t('common.itemKind', {returnObjects: true});
  return {
    title: lookUp(kinds, item?.kind ?? '') ?? words.unknownKind,
    facts: factsOf(item?.payload ?? content, 'content', 0).slice(0, MOST_FACTS),
  };
}

/** The server names a field by its path, which means nothing to a dispatcher. */
export function readReason(message: string): string {
  const labels = i18n.t('review.refused.field', {returnObjects: true});
  return message.replace(
    /payload\.(?:\w+\.)*(\w+)(?=:)/g,
    (_, name: string) => lookUp(labels, name) ?? name,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The key is whatever a phone sent, so it may be "constructor". */
function lookUp(
  names: Record<string, string>,
  key: string,
): string | undefined {
  return Object.keys(names).includes(key) ? names[key] : undefined;
}
