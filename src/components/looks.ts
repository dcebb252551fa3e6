import type {EntryType, ItemKind, WorkState} from '@dayhaul/core';
import type {Tone} from '../theme';
import type {IconName} from './Icon';

export interface Look {
  icon: IconName;
  tone: Tone;
}

/** How each work state, timeline entry and outbox item is drawn, and overtime and adjustments, on every screen. */
export const LOOKS: Record<
  WorkState | EntryType | ItemKind | 'overtime' | 'adjustment',
  Look
> = {
  off: {icon: 'power', tone: 'neutral'},
  start_day: {icon: 'sunny', tone: 'green'},
  working: {icon: 'briefcase', tone: 'green'},
  driving: {icon: 'navigate', tone: 'blue'},
  pause: {icon: 'cafe', tone: 'amber'},
  meal: {icon: 'restaurant', tone: 'amber'},
  rest: {icon: 'bed', tone: 'amber'},
  waiting: {icon: 'hourglass', tone: 'green'},
  loading: {icon: 'arrow-up-circle', tone: 'green'},
  unloading: {icon: 'arrow-down-circle', tone: 'green'},
  other: {icon: 'create', tone: 'green'},
  end_day: {icon: 'moon', tone: 'neutral'},
  trip_end: {icon: 'flag', tone: 'blue'},
  checklist: {icon: 'clipboard', tone: 'blue'},
  visit: {icon: 'location', tone: 'blue'},
  clock_set: {icon: 'time', tone: 'neutral'},
  event: {icon: 'time', tone: 'neutral'},
  message: {icon: 'chatbubble', tone: 'blue'},
  overtime: {icon: 'trending-up', tone: 'green'},
  adjustment: {icon: 'swap-vertical', tone: 'blue'},
  logout: {icon: 'log-out', tone: 'neutral'},
};
