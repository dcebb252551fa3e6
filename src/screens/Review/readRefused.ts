import {idField, instantField, type Names} from '@dayhaul/core';
import {z} from 'zod';
import {i18n} from '../../i18n';

export interface Fact {
  label: string;
  /** For a photo, its id. */
  value: string;
  isPhoto?: true;
}

export interface RefusedContent {
  title: string;
  facts: Fact[];
}

const DEEPEST = 4;
const MOST_FACTS = 100;
/** What the app adds by itself. Ids are told only where they have a label. */
const UNTOLD = /^(gpsWeak|method|source|noteDeleted|undoes|id)$|Ids?$/;

const sentItem = z.object({
  kind: z.string().catch(''),
  payload: z.looseObject({}),
});
const answer = z.object({
  label: z.string(),
  kind: z.string().catch(''),
  value: z.unknown(),
});

/** What a refused item says, in words. Nothing about its shape can be relied on. */
export function readRefused(
  content: string,
  names: Names,
  formatTime: (time: string) => string,
): RefusedContent {
  const words = i18n.t('review.refused', {returnObjects: true});
  const choices: Record<string, Record<string, string>> = {
    ...words.choice,
    type: i18n.t('common.entryType', {returnObjects: true}),
    siteId: Object.fromEntries(names.sites.map(({id, name}) => [id, name])),
    templateId: Object.fromEntries(
      names.templates.map(({id, name}) => [id, name]),
    ),
    vehicleId: Object.fromEntries(
      names.vehicles.map(({id, plate}) => [id, plate]),
    ),
  };

  function inWords(value: unknown, field: string): string {
    if (typeof value === 'boolean') {
      return i18n.t(value ? 'common.yes' : 'common.no');
    }
    const text = String(value);
    if (field === 'at' && instantField.safeParse(text).success) {
      return formatTime(text);
    }
    return (
      lookUp(lookUp(choices, field) ?? {}, text.toLowerCase()) ??
      (field.endsWith('Id') ? words.unknown : text)
    );
  }

  function factsOf(
    value: unknown,
    field: string,
    depth: number,
    label = lookUp<string>(words.field, field) ?? field,
  ): Fact[] {
    if (value === null || value === undefined || depth > DEEPEST) {
      return [];
    }
    const answered = answer.safeParse(value).data;
    if (answered) {
      const as = answered.kind === 'photo' ? 'photoId' : 'value';
      return factsOf(answered.value, as, depth + 1, answered.label);
    }
    if (typeof value === 'object') {
      return Object.entries(value)
        .filter(([key]) => lookUp(words.field, key) || !UNTOLD.test(key))
        .flatMap(([key, inner]) => factsOf(inner, key, depth + 1));
    }
    const photoId = field === 'photoId' && idField.safeParse(value).data;
    return photoId
      ? [{label, value: photoId, isPhoto: true}]
      : [{label, value: inWords(value, field)}];
  }

  const item = sentItem.safeParse(parseJson(content)).data;
  const kinds = i18n.t('common.itemKind', {returnObjects: true});
  return {
    title: lookUp(kinds, item?.kind ?? '') ?? words.unknownKind,
    facts: bounded(factsOf(item?.payload ?? content, 'content', 0)),
  };
}

/** Thousands of rows would stall the list, so the rest become one. */
function bounded(facts: Fact[]): Fact[] {
  if (facts.length <= MOST_FACTS) {
    return facts;
  }
  const rest = facts
    .slice(MOST_FACTS - 1)
    .map(({label, value}) => `${label}: ${value}`);
  return [
    ...facts.slice(0, MOST_FACTS - 1),
    {label: i18n.t('review.refused.rest'), value: rest.join('; ')},
  ];
}

/** A reason stored by release 1.0.0 names a field by its path, which means nothing to a dispatcher. */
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
function lookUp<Value>(
  names: Record<string, Value>,
  key: string,
): Value | undefined {
  return Object.keys(names).includes(key) ? names[key] : undefined;
}
