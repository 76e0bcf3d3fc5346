export const limits = {
  name: {
    day: 'Daily limit',
    week: 'Weekly limit',
    month: 'Monthly limit',
    allJobs: 'All jobs this week',
  },
  phrase: {
    day: 'your daily limit of {{limit}} for {{job}}',
    week: 'your weekly limit of {{limit}} for {{job}}',
    month: 'your monthly limit of {{limit}} for {{job}}',
    allJobs: 'your weekly limit of {{limit}} across all jobs',
  },
  left: '{{duration}} left',
  overBy: 'Over by {{duration}}',
  reached: 'You’ve reached {{phrase}}.',
  exceeded: 'You’re {{duration}} over {{phrase}}.',
} as const;

export const notifications = {
  channel: 'Limits and reminders',
  limitTitle: 'Limit reached',
  reminderTitle: 'Still working?',
  reminderBody: 'Your {{job}} shift has been open for {{duration}}. Tap to say when you finished.',
  refusedTitle: 'That didn’t go through',
} as const;
