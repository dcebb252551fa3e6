import type {ChecklistTemplate} from '../wire/company';
import type {SkippedChecklist} from '../wire/payloads';
import type {Journey} from './replay';

export interface DueChecklist {
  template: ChecklistTemplate;
  /** The id of the journey or trip that it is about. */
  occasionId: string;
  /** When that journey started or that trip ended. */
  at: number;
}

interface Occasion extends Omit<DueChecklist, 'template'> {
  /** The checklists that the company had then, where the record says. */
  templateIds?: string[];
}

/** The checklists not yet filled in for the day's start and for each trip end, oldest first. */
export function dueChecklists(
  {journeyId, startedAt, steps}: Journey,
  templates: readonly ChecklistTemplate[],
): DueChecklist[] {
  const start: Occasion = {occasionId: journeyId, at: startedAt};
  const trips: Occasion[] = [];
  const filled = new Set<string>();
  for (const {record, at, undone} of steps) {
    const {kind, payload} = record;
    if (kind === 'trip_end' && !undone) {
      const {tripId, templateIds} = payload;
      trips.push({occasionId: tripId, at, templateIds});
    } else if (kind === 'checklist') {
      const tripId = payload.tripId ?? trips.at(-1)?.occasionId;
      filled.add(`${journeyId}/${payload.templateId}`);
      filled.add(`${tripId}/${payload.templateId}`);
    }
  }

  // A checklist added during the day is not asked for trips that were over by then, but for the last.
  const isAsked = (template: ChecklistTemplate, occasion: Occasion): boolean =>
    template.moment === (occasion === start ? 'start_day' : 'end_trip') &&
    (occasion === trips.at(-1) ||
      (occasion.templateIds?.includes(template.id) ?? true));
  return [start, ...trips].flatMap(occasion => {
    const {occasionId, at} = occasion;
    return templates
      .filter(template => isAsked(template, occasion))
      .filter(({id}) => !filled.has(`${occasionId}/${id}`))
      .map(template => ({template, occasionId, at}));
  });
}

/** What a change of vehicle leaves unfilled. A vehicle that was never driven, as after a wrong scan, is owed nothing. */
export function dueBeforeChange(
  journey: Journey,
  templates: readonly ChecklistTemplate[],
): DueChecklist[] {
  const driven = journey.stints.some(({state}) => state === 'driving');
  return driven ? dueChecklists(journey, templates) : [];
}

export function tripIdOf({
  template,
  occasionId,
}: DueChecklist): string | undefined {
  return template.moment === 'end_trip' ? occasionId : undefined;
}

/** What the day's end records of a checklist that the driver went on without. */
export function asSkipped(due: DueChecklist): SkippedChecklist {
  const {id, name} = due.template;
  return {templateId: id, name, tripId: tripIdOf(due)};
}
