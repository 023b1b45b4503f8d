// These statements must agree with server/src/modules/access/ and ios/Tallyday/PrivacyInfo.xcprivacy.
export const PRIVACY_SECTIONS = [
  {
    title: 'What your phone sends',
    rows: [
      {
        icon: 'map-pin',
        title: 'Where you clock in and out',
        subtitle:
          'One position per punch, with its accuracy, and whether it was simulated or your clock was wrong. Without location you can still punch, and the punch says so.',
      },
      {
        icon: 'navigation',
        title: 'Drives that you record',
        subtitle:
          'Your location is read from Start to Finish, also in the background. The route never leaves this phone. A trip keeps each stop’s name, times and distance, and its position, which the app shows to nobody else.',
      },
      {
        icon: 'camera',
        title: 'Photos that you attach',
        subtitle:
          'Only those that you take or choose. They are stored without their location and camera details.',
      },
    ],
  },
  {
    title: 'Who sees what',
    rows: [
      {
        icon: 'user-check',
        title: 'Your supervisor',
        subtitle:
          'Your attendance, punch locations, leave balances and sent requests, with their notes and photos. Never your salary or payslips.',
      },
      {
        icon: 'repeat',
        title: 'A colleague who covers for them',
        subtitle:
          'The requests that they are asked to decide, with their photos and that day’s punch times. Whoever decides a request can open it later.',
      },
      {
        icon: 'briefcase',
        title: 'HR',
        subtitle:
          'All that your supervisor sees, and your details, salary and payslips. HR can export these records. Drafts are yours alone.',
      },
      {
        icon: 'server',
        title: 'Whoever runs the server',
        subtitle:
          'They can reach what is stored, but cannot read your password. Other companies see nothing.',
      },
    ],
  },
  {
    title: 'How long it is kept',
    rows: [
      {
        icon: 'archive',
        title: 'On the server',
        subtitle:
          'Until the company is deleted, also after you leave or delete your account. Ask HR for a copy or a correction.',
      },
      {
        icon: 'smartphone',
        title: 'On this phone',
        subtitle:
          'Recent screens stay until you sign out. Anything unsent stays until it is sent or discarded, or you delete your account here.',
      },
    ],
  },
];
