export const messages = {
  settings: {
    valuesSection: 'Values',
    deviceSection: 'On this phone',
    dataSection: 'Your data',
    helpSection: 'Help and legal',
    spreads: 'Spreads',
    spreadsSummary: 'Sell {{sell}} · buy {{buy}}',
    currency: 'Currency',
    alerts: 'Alerts and quiet hours',
    language: 'Language',
    theme: 'Theme',
    systemDefault: 'Automatic',
    themes: { light: 'Light', dark: 'Dark' },
    widget: 'Widget',
    security: 'Security',
    securitySummary: 'PIN, two-step verification, password',
    sync: 'Sync status',
    backup: 'Backup and restore',
    importHistory: 'Import history',
    assistant: 'Help',
    privacy: 'Privacy',
    terms: 'Terms',
    about: 'About Zecchino',
    account: 'Account',
    deleteAccount: 'Delete account',
  },
  spreads: {
    explanation:
      'A dealer pays less than the market price when you sell, and charges more when you buy.',
    defaultSection: 'For all your gold',
    sell: 'Sell spread',
    sellHint: 'Sets your sale value and gain.',
    buy: 'Buy spread',
    buyHint: 'Sets only the cost to buy today.',
    groupSection: 'By type',
    groupHint: 'Leave a field blank to use the spread above.',
    saved: 'Spreads saved',
  },
};

export const errors = {
  spreadOutOfRange: 'Enter a percentage from 0 to 50.',
};
