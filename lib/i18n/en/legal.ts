export const legal = {
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Using Hourwick',
        body: 'You may use Hourwick on the devices of your store account. The standard licence terms of the App Store or Google Play also apply.',
      },
      {
        heading: 'Free trial',
        body: 'Everything is free for 30 days from the first launch. The trial does not turn into a paid plan by itself. After it, your history, reports, exports and backups stay open, and tracking and editing need a plan.',
      },
      {
        heading: 'Plans and renewal',
        body: 'Payment is charged to your store account when you confirm. Monthly and annual plans renew at the price shown unless you cancel in the store at least 24 hours before the period ends. Lifetime is a single payment. The store handles refunds.',
      },
      {
        heading: 'Your records',
        body: 'Hourwick calculates from the times, rates and rules that you enter. Its figures are before tax, and are not legal, payroll or immigration advice. Your phone can delay or silence an alert, so check the countdown when a limit matters.',
      },
      {
        heading: 'Backups',
        body: 'We hold no copy of your data and cannot recover it. Make backups in Settings, and keep them somewhere other than this phone.',
      },
      {
        heading: 'Your rights',
        body: 'Nothing here limits the rights that consumer law gives you.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Nothing is collected',
        body: 'Hourwick has no account, server, ads or analytics. Your jobs, shifts and notes are stored on this phone, and we never receive them.',
      },
      {
        heading: 'Files you share',
        body: 'An export or a backup goes only where you send it. These files are not encrypted.',
      },
      {
        heading: 'Your phone’s own backup',
        body: 'On an iPhone, an iCloud or computer backup of the phone includes Hourwick’s data. On Android, cloud backup is off for Hourwick, and a direct transfer to a new phone includes it.',
      },
      {
        heading: 'Widgets and voice',
        body: 'Widgets and the lock screen show your running job and hours. Your job names are passed to the phone’s shortcuts and voice assistant so that you can say them, under Apple’s or Google’s privacy terms.',
      },
      {
        heading: 'Purchases',
        body: 'The App Store or Google Play handles payment. Hourwick asks the store only for prices and for which plan you own.',
      },
      {
        heading: 'Deleting your data',
        body: 'Use “Delete all data” in Settings, or remove the app.',
      },
    ],
  },
} as const;
