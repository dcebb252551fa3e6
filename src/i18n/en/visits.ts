export const visits = {
  summary: '{{visited}} of {{total}} visited',
  onSite: 'On site',
  visited: 'Visited',
  toVisit: 'To visit',
  position: '{{latitude}}, {{longitude}}',
  positionAway:
    '{{latitude}}, {{longitude}} · {{km, number}}\u00a0km\u00a0away',
  stayOpen: 'Since {{from}}',
  stay: '{{from}} – {{to}}',
  sources: {
    geofence: {geofence: 'By GPS', manual: 'Arrived by GPS, left by hand'},
    manual: {geofence: 'Arrived by hand, left by GPS', manual: 'By hand'},
  },
  arrived: 'Arrived',
  left: 'Left',
  arrivedAt: 'Arrived at {{site}}',
  leftAt: 'Left {{site}}',
  unknownSite: 'Site not loaded yet',
  offDuty: 'Visits are recorded while your day is open.',
  summaryOfShift: 'Shift of {{date}} · $t(visits.summary)',
  emptyTitle: 'No sites today',
  empty: 'Sites show here when your supervisor assigns them to you.',
} as const;
