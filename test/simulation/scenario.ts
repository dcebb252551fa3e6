import {itemSchema} from '@dayhaul/core';
import fc from 'fast-check';
import {ACTIONS} from './actions';

/** Faults that strike single calls, each with its chance in a run of middling luck. */
export const CALL_FAULTS = {
  crash: 0.004,
  power_cut: 0.004,
  failed_read: 0.02,
  failed_write: 0.05,
  lost_request: 0.04,
  repeated_request: 0.06,
  delayed_request: 0.08,
  lost_answer: 0.04,
  repeated_answer: 0.03,
  delayed_answer: 0.06,
  portal_page: 0.04,
  server_error: 0.04,
  refusal: 0.04,
  too_large: 0.01,
  cut_part: 0.3,
};
export type CallFault = keyof typeof CALL_FAULTS;

/** Faults that follow from the steps, counted when they take effect. */
const STEP_FAULTS = [
  'no_signal',
  'reordered_requests',
  'reordered_answers',
  'held_call',
  'dropped_acknowledgement',
  'closed_socket',
  'session_ended',
  'lost_photo',
  'clock_forward',
  'clock_back',
  'reboot',
  'undo',
  'adjusted_date',
  'change_of_user',
  'phone_lost_sent_record',
  'offline_after_rollback',
  'lost_reservation',
  'server_lost_record',
] as const;

export type Fault = CallFault | (typeof STEP_FAULTS)[number];

/** What a set of seeds has to reach to prove anything. */
export const FAULTS_AND_KINDS = [
  ...Object.keys(CALL_FAULTS),
  ...STEP_FAULTS,
  ...itemSchema.options.map(item => item.shape.kind.value),
];

export interface ScenarioStep {
  /** A name in `ACTIONS`. */
  action: string;
  /** Picks among the action's variants. */
  choice: number;
  thenWaitMs: number;
}

export interface Scenario {
  faults: CallFault[];
  /** The optional actions whose steps are skipped. */
  without: string[];
  /** Multiplies each fault's chance. */
  badLuck: number;
  startsOffline: boolean;
  steps: ScenarioStep[];
  /** Every chance event of the run draws on this. */
  dice: Iterator<number>;
}

export const DIE_SIDES = 1_000_000;

const ACTION_NAMES = Object.keys(ACTIONS);

const step = fc.record({
  action: fc.constantFrom(
    ...ACTION_NAMES.flatMap(name => Array(ACTIONS[name].weight).fill(name)),
  ),
  choice: fc.nat(839),
  // Mostly short, so that steps land in the middle of writes and calls.
  thenWaitMs: fc.constantFrom(0, 2, 10, 10, 30, 30, 100, 400, 3_000, 40_000),
});

/** Later seeds are shorter, so that 10,000 take minutes. */
const LAST_LONG_SEED = 3_000;

export const scenariosFor = (seed: number): fc.Arbitrary<Scenario> =>
  fc.noBias(
    fc.record({
      // A few faults at a time reach deeper than all at once, which lets little through.
      faults: fc.subarray(Object.keys(CALL_FAULTS) as CallFault[]),
      without: fc.subarray(ACTION_NAMES.filter(name => ACTIONS[name].optional)),
      badLuck: fc.constantFrom(0.5, 1, 3),
      startsOffline: fc.boolean(),
      steps: fc.array(step, {
        maxLength: seed > LAST_LONG_SEED ? 60 : 150,
        size: 'max',
      }),
      dice: fc.infiniteStream(fc.nat(DIE_SIDES - 1), {noHistory: true}),
    }),
  );

export function scenarioOf(seed: number): Scenario {
  return fc.sample(scenariosFor(seed), {seed, numRuns: 1})[0];
}
