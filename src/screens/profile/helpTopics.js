export const HELP_TOPICS = [
  {
    question: 'How does swiping work?',
    answer:
      'Swipe right to save an event, left to skip it, or tap the card for details. Saving doesn’t hold a spot: open the event and tap Join.',
  },
  {
    question: 'What if an event is full?',
    answer:
      'Join its waitlist. When a spot opens, the first person in line gets it automatically and is notified.',
  },
  {
    question: 'How do I earn coins?',
    answer:
      'Finish the three daily challenges in Rewards, complete your profile, or share the app. Coins can’t be bought or transferred; you spend them on prize draws.',
  },
  {
    question: 'How are draw winners picked?',
    answer:
      'At random when the draw closes, with the same chance for every entry. Afterwards, “Check this draw” in My entries repeats the calculation on your phone.',
  },
  {
    question: 'How do I publish an event?',
    answer:
      'Switch to organizer mode in Profile, create the event and submit it. It appears for everyone once a moderator approves it.',
  },
  {
    question: 'Why do notifications arrive late?',
    answer:
      'While the app is closed, your phone decides when it may check for news. Reminders are scheduled on the phone, and the bell in Discover always has the full list.',
  },
  {
    question: 'How do I report something?',
    answer:
      'Open the menu on an event, review or organizer and choose Report; a draw has a flag button. A moderator looks at every report. You can also block an account to hide its events and reviews.',
  },
];
