import type {ChecklistTemplate} from '../wire/company';
import type {Journey} from './replay';

export interface DueChecklist {
  template: ChecklistTemplate;
  /** The id of the journey or trip that it is about. */
  occasionId: string;
}

/** The checklists not yet filled in for the day's start and for its latest trip end. */
export function dueChecklists(
  {journeyId, steps}: Journey,
  templates: readonly ChecklistTemplate[],
): DueChecklist[] {
  return templates.flatMap(template => {
    let occasionId = template.moment === 'start_day' ? journeyId : null;
    for (const {kind, payload} of steps.map(step => step.record)) {
      if (kind === 'trip_end' && template.moment === 'end_trip') {
        occasionId = payload.tripId;
      } else if (kind === 'checklist' && payload.templateId === template.id) {
        occasionId = null;
      }
    }
    return occasionId ? [{template, occasionId}] : [];
  });
}
