export const onboarding = {
  tutorial: {
    skip: 'Skip',
    next: 'Next',
    finish: 'Get started',
    position: 'Card {{position}} of {{total}}',
    cards: {
      levels: {
        title: 'Big goals, small steps',
        message:
          'Split a large goal into middle goals, then into detailed goals you can start today.',
      },
      progress: {
        title: 'Watch it add up',
        message: 'Slide a detailed goal forward. Its middle goal, large goal and area all follow.',
      },
      daily: {
        title: 'One day at a time',
        message:
          'Write down what you will do today and tick it off. Every morning is a fresh page.',
      },
      backup: {
        title: 'Yours to keep',
        message:
          'Your goals stay on this phone. Export a backup from My info to take them with you.',
      },
    },
    examples: {
      large: 'Run a half marathon',
      middle: 'Build endurance',
      detail: 'Run three times a week',
      otherDetail: 'Finish one 15 km run',
      daily: ['Easy 6 km run', 'Review 20 flashcards', 'Read one chapter'],
      backupLabel: 'Your backup',
      backupFile: 'All your goals in one file',
      privacy: 'No account needed',
    },
  },
  name: {
    question: 'What should we call you?',
    explanation: 'Your name is only used to greet you. It stays on this phone.',
    label: 'Name',
    empty: 'Enter a name.',
    submit: 'Start planning',
    saveFailed: 'Your name could not be saved',
    edit: 'Edit name',
    editLabel: 'Edit name, {{name}}',
  },
} as const;
