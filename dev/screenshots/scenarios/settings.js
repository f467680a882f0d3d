const settings = { route: { name: 'Main', params: { tab: 'settings' } } };

export const SCREENSHOTS = [
  { name: 'list', scenario: settings, height: 1650 },
  {
    name: 'language',
    scenario: settings,
    interact: ({ pressButton, t }) => pressButton(t('settings.language')),
  },
  {
    name: 'spreads',
    scenario: {
      settings: { sellSpreadPctByGroup: { sovereign: 1.5 } },
      route: { name: 'Spreads' },
    },
  },
];
