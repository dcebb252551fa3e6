export const formats = {
  time: 'HH:mm',
  date: 'ddd D MMM',
  dateAndTime: 'ddd D MMM, HH:mm',
  dayAndMonth: 'D MMM',
  dayOfMonth: 'D',
  weekday: 'ddd',
  month: 'MMMM YYYY',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  km: '{{km, number}}\u00a0km',
} as const;
