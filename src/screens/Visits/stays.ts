import type {Journey, VisitPayload} from '@dayhaul/core';

/** One visit: its arrival, with the time of leaving once there is one. */
export type Stay = VisitPayload & {leftAt?: string};

export function staysOf(journeys: readonly Journey[]): Stay[] {
  const steps = journeys
    .flatMap(journey => journey.steps)
    .flatMap(({record}) => (record.kind === 'visit' ? [record.payload] : []));
  const departures = new Map(
    steps
      .filter(({step}) => step === 'left')
      .map(({visitId, at}) => [visitId, at]),
  );
  return steps
    .filter(({step}) => step === 'arrived')
    .map(arrival => ({...arrival, leftAt: departures.get(arrival.visitId)}));
}
