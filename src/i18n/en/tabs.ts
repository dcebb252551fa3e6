export const tabs = {
  home: 'Home',
  visits: 'Visits',
  actions: 'Actions',
  timeline: 'Timeline',
  chat: 'Chat',
  board: 'Drivers',
  review: 'Review',
  setup: 'Setup',
  settings: 'Settings',
  withBadge: '{{title}}, {{count}} new',
} as const;
