import type {Position, Site} from '@dayhaul/core';
import type {ComponentType} from 'react';

/** Dates are YYYY-MM-DD in `timezone`. */
export interface DatePickerProps {
  date: string;
  earliest: string;
  latest: string;
  timezone: string;
  onPick(date: string): void;
  onDismiss(): void;
}

/** Open while mounted: a dialog on Android, an inline calendar on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface SiteMapProps {
  /** Each is drawn as a pin inside its geofence circle, and the view fits them all. */
  sites: Pick<Site, 'id' | 'name' | 'lat' | 'lng' | 'radiusM'>[];
  /** A six-digit hex colour for pins and circles. */
  color: string;
  /** When given, a tap on the map or a drag of a pin picks a position. */
  onPick?(position: Position): void;
}

/** Fills its parent. */
export type SiteMap = ComponentType<SiteMapProps>;
