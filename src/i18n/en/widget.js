export const messages = {
  widget: {
    title: 'Widget',
    previewLabels: { small: 'Small widget: {{summary}}', medium: 'Medium widget: {{summary}}' },
    previewTitle: 'Live preview',
    previewNote: 'The price updates about every 30 minutes, even with the app closed.',
    writeFailed: 'Couldn’t update the widget, so it may show old amounts.',
    lockedNotice: 'The widget is part of Premium.',
    unlock: 'Unlock',
    valueKindTitle: 'Value to show',
    valueKinds: { market: 'Market', sale: 'Sale' },
    valueKindNotes: {
      market: 'Your fine gold at the current price, as on the Dashboard.',
      sale: 'What a dealer would pay today, after your sell spread.',
    },
    hideAmounts: 'Hide amounts',
    hideAmountsNote: 'Show only the gold price',
    hiddenEverywhereNote: 'The eye on the Dashboard is hiding them here too',
    addTitle: 'How to add it',
    addToHomeScreen: 'Add to Home screen',
    steps: {
      ios: {
        open: 'Touch and hold an empty area of the Home Screen.',
        find: 'Tap Edit, then Add Widget (or tap +), and search for Zecchino.',
        add: 'Swipe to choose a size, then tap Add Widget.',
      },
      android: {
        open: 'Touch and hold an empty area of the Home screen.',
        find: 'Tap Widgets and find Zecchino.',
        add: 'Drag it into place. Touch and hold it to change its size.',
      },
    },
    otherDevicesNote:
      'Changes made on another phone reach this widget the next time you open Zecchino here.',
    labels: {
      addItem: 'Add an item',
      hidden: 'Amounts hidden',
      locked: 'Unlock with Premium',
      signedOut: 'Sign in to see your gold',
      noPrice: 'Waiting for the gold price',
      neverOpened: 'Open the app to get started',
      chartTitle: 'Gold · 1 month',
      asOf: 'As of {{text}}',
      spokenValue: { market: 'Market value {{text}}', sale: 'Sale value {{text}}' },
      spokenGain: 'Gain {{text}}',
      spokenGramPrice: 'Gold {{text}} per gram',
      spokenOuncePrice: '{{text}} per ounce',
      spokenTime: 'Price as of {{text}}',
      weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
      months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    },
  },
};

export const errors = {
  widgetPinRejected: 'Your Home screen didn’t accept the widget. Add it with the steps shown here.',
};
