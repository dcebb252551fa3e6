/** The drawable in android/ that stands for Dayhaul in notifications, and its tint. */
export const STATUS_BAR_ICON = {name: 'ic_notification', color: '#152D5E'};
