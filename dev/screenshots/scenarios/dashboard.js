export const SCREENSHOTS = [
  {
    name: 'add-sheet',
    scenario: {},
    interact: ({ pressButton, t }) => pressButton(t('common.add')),
  },
];
