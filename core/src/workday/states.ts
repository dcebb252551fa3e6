export const ACTIVITIES = [
  'driving',
  'pause',
  'meal',
  'rest',
  'waiting',
  'loading',
  'unloading',
  'other',
] as const;

export type Activity = (typeof ACTIVITIES)[number];
export type WorkState = 'off' | 'working' | Activity;
export type Transition = 'start_day' | 'working' | Activity | 'end_day';

export function isBreak(state: WorkState): boolean {
  return state === 'pause' || state === 'meal' || state === 'rest';
}

export function isAllowed(from: WorkState, transition: Transition): boolean {
  switch (transition) {
    case 'start_day':
      return from === 'off';
    case 'working':
      return from !== 'off' && from !== 'working';
    default:
      return from === 'working';
  }
}

export function stateAfter(transition: Transition): WorkState {
  switch (transition) {
    case 'start_day':
      return 'working';
    case 'end_day':
      return 'off';
    default:
      return transition;
  }
}
