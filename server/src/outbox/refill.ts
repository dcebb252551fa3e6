import type {Flag} from '@dayhaul/core';
import type {Finding, Turn} from './arrival';

const FLAGS_OF_CONTENT: Flag[] = [
  'unverified_plate',
  'overlap',
  'out_of_sequence',
];

/** A refill brings back the flags that its content had. Any other would only tell of the restore. */
export function worthRaising({refill}: Turn, findings: Finding[]): Finding[] {
  return findings.filter(
    ({flag}) => !refill || FLAGS_OF_CONTENT.includes(flag),
  );
}
