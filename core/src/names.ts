import type {Names} from './wire/company';
import type {WorkRecord} from './wire/items';

/** The vehicle, checklist or site that a record refers to. */
export function idNamedBy({kind, payload}: WorkRecord): string | undefined {
  switch (kind) {
    case 'event':
      return payload.bind?.vehicleId;
    case 'checklist':
      return payload.templateId;
    case 'visit':
      return payload.siteId;
    default:
      return undefined;
  }
}

export function idsIn({vehicles, templates, sites}: Names): Set<string> {
  return new Set([...vehicles, ...templates, ...sites].map(({id}) => id));
}
