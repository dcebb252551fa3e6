import type {Stay} from '@dayhaul/core';
import {i18n} from '../../i18n';

/** How a stay's arrival and departure were recorded. */
export function describeSources({
  source,
  leftSource = source,
}: Pick<Stay, 'source' | 'leftSource'>): string {
  return i18n.t(`visits.sources.${source}.${leftSource}`);
}

export function inKm(metres: number): number {
  return Math.round(metres / 100) / 10;
}
