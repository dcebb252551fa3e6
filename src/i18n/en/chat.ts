export const chat = {
  title: 'Chat',
  today: 'Today',
  yesterday: 'Yesterday',
  dateWithYear: '{{date}} {{year}}',
  message: 'Message',
  send: 'Send',
  removePhoto: 'Remove photo',
  tooLong: 'The message is too long. Use at most {{limit, number}} characters.',
  newest: 'Go to the newest message',
  unseen_one: '{{count}} new message',
  unseen_other: '{{count, number}} new messages',
  earlier: {
    idle: 'Load earlier messages',
    failed: 'Earlier messages did not load. Retry',
  },
  mark: {pending: 'Pending', sent: 'Sent', read: 'Read', failed: 'Failed'},
  emptyTitle: 'No messages yet',
  empty: {
    driver:
      'Write to your company about any need or problem. It works without signal too.',
    company:
      'What you write here reaches the driver as soon as they have signal.',
  },
  lacking_one: '{{count}} unread message is not on this phone yet',
  lacking_other: '{{count, number}} unread messages are not on this phone yet',
  latest: 'The latest: “{{text}}”',
  notUpdated: 'The chat could not be updated, so messages may be missing.',
  deactivated: 'This driver is deactivated and cannot read the chat.',
  emptyDeactivated:
    'To write to this driver, reactivate them under People in Setup.',
  notLoaded: 'Could not load the chat',
  writeAnyway: 'You can still write. Messages go when the connection returns.',
  quickReplies: {
    driver: [
      'On my way',
      'Running late',
      'Please call me',
      'Vehicle problem',
      'OK',
    ],
    company: ['OK, thanks', 'Where are you?', 'Call me when you stop'],
  },
} as const;
