export const templates = {
  open: 'Start from a template',
  title: 'Templates',
  preview: 'Preview',
  add: 'Add this plan',
  plans: [
    {
      title: 'Run my first 10K',
      area: 'Health',
      note: 'From the sofa to the finish line in about twelve weeks.',
      middleGoals: [
        {
          title: 'Start the habit',
          detailTitles: [
            'Put three runs a week in the calendar',
            'Walk and jog for 20 minutes, six times',
            'Run 2 km without stopping',
          ],
        },
        {
          title: 'Go further',
          detailTitles: [
            'Run 5 km at a talking pace',
            'Add 500 m to the long run each week',
            'Finish one 8 km run',
          ],
        },
        {
          title: 'Get race ready',
          detailTitles: [
            'Sign up for a 10K race',
            'Stretch for ten minutes after each run',
            'Rehearse race morning once',
          ],
        },
      ],
    },
    {
      title: 'Speak a new language',
      area: 'Learning',
      note: 'Enough words, listening and nerve for a 15-minute conversation.',
      middleGoals: [
        {
          title: 'Learn the basics',
          detailTitles: [
            'Learn the 300 most common words',
            'Finish a beginner’s course',
            'Write ten sentences about myself',
          ],
        },
        {
          title: 'Train my ear',
          detailTitles: [
            'Listen to 20 podcast episodes for learners',
            'Watch a series with subtitles',
            'Learn one song by heart',
          ],
        },
        {
          title: 'Start talking',
          detailTitles: [
            'Find a tutor or language partner',
            'Record myself speaking for two minutes',
            'Hold a 15-minute conversation',
          ],
        },
      ],
    },
    {
      title: 'Build a rainy-day fund',
      area: 'Finance',
      note: 'Three months of essential costs, set aside without thinking about it.',
      middleGoals: [
        {
          title: 'Know my costs',
          detailTitles: [
            'Write down every expense for 30 days',
            'Add up one month of essential costs',
            'Set a target and a date',
          ],
        },
        {
          title: 'Free up money',
          detailTitles: [
            'Cancel the subscriptions I don’t use',
            'Compare phone and insurance prices',
            'Plan meals for four weeks',
          ],
        },
        {
          title: 'Save on payday',
          detailTitles: [
            'Open a separate savings account',
            'Set up an automatic transfer',
            'Save three months of costs',
          ],
        },
      ],
    },
    {
      title: 'Land a job I enjoy',
      area: 'Career',
      note: 'Decide what you want, show what you can do, and meet the people who hire.',
      middleGoals: [
        {
          title: 'Pick a direction',
          detailTitles: [
            'List five things I want from my next job',
            'Shortlist ten employers',
            'Talk to three people who do the work',
          ],
        },
        {
          title: 'Show my work',
          detailTitles: [
            'Rewrite my CV around results',
            'Prepare two work samples',
            'Ask two people for references',
          ],
        },
        {
          title: 'Win interviews',
          detailTitles: [
            'Send ten tailored applications',
            'Rehearse five stories about my work',
            'Do a practice interview with a friend',
          ],
        },
      ],
    },
  ],
} as const;
