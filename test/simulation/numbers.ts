import type {Item} from '@dayhaul/core';
import type {DiskCall} from '../fakes/phone';
import {saveOf} from './facts';
import type {World} from './world';

/** Replay goes by `seq`, so each record has to be numbered above all that its install made before. */
export class Numbers {
  private readonly highestByInstall = new Map<string, number>();
  private readonly saves = new Set<string>();
  private readonly excused = new Set<string>();

  constructor(private readonly world: World) {}

  sawDiskCall({rows = {}}: DiskCall): void {
    Object.entries(rows)
      .filter(([key]) => key.includes('/r/'))
      .map(([, row]): Item => JSON.parse(row))
      .filter(item => !this.saves.has(saveOf(item)))
      .forEach(item => this.judge(item));
  }

  /** Whether it was numbered too low by a phone that could not know better. */
  isExcused(item: Item): boolean {
    return this.excused.has(saveOf(item));
  }

  private judge(item: Item): void {
    const {counts, referee} = this.world;
    this.saves.add(saveOf(item));
    if (item.seq > (this.highestByInstall.get(item.installId) ?? 0)) {
      this.highestByInstall.set(item.installId, item.seq);
    } else if (this.hasNothingToNumberBy()) {
      this.excused.add(saveOf(item));
    } else {
      counts.outOfOrder++;
      referee.demand(false, 'in order', 'is numbered too low', item.id);
    }
  }

  /** The keychain, the uptime and the clock have each let the phone down. */
  private hasNothingToNumberBy(): boolean {
    const {clockWasSet, reached} = this.world.luck;
    return (
      reached.has('lost_reservation') && reached.has('reboot') && clockWasSet
    );
  }
}
