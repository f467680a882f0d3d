export const messages = {
  alerts: {
    title: 'Alerts',
    priceAlerts: 'Price alerts',
    allPhones: 'On all your phones',
    newAlert: 'New price alert',
    rearm: 'Re-arm',
    offline: 'You’re offline. Your alerts keep running; connect to change them.',
    permission: {
      denied: 'Notifications are off on this phone.',
      undetermined: 'Allow notifications to get alerts while Zecchino is closed.',
      unavailable:
        'Push notifications aren’t available right now. Your alerts still appear under the bell on the Dashboard.',
      turnOn: 'Turn on',
    },
    empty: {
      title: 'Let Zecchino watch the price',
      message: 'Pick a price for gold, silver, platinum or palladium, and hear when it gets there.',
    },
    paused: {
      message: 'Your price alerts are paused. They resume with Premium.',
      action: 'Resume',
    },
    status: {
      distance: '{{distance}} to go',
      near: 'Less than {{distance}} to go',
      past: {
        above: 'Already above · waits for the next crossing',
        below: 'Already below · waits for the next crossing',
      },
      fired: {
        today: 'Reached today, {{time}}',
        yesterday: 'Reached yesterday, {{time}}',
        earlier: 'Reached {{time}}',
      },
      disabled: 'Off',
      paused: 'Paused',
      noPrice: 'Waiting for a price',
    },
    deletion: { title: 'Delete this alert?', done: 'Alert deleted' },
    profitNotice: { title: 'An item moves into profit', subtitle: 'Free on every plan' },
    quietHours: {
      title: 'Quiet hours',
      off: 'Hold notifications overnight',
      on: 'One summary arrives at {{time}}',
      onInOtherZone: 'One summary arrives at {{time}} ({{zone}} time)',
      from: 'From',
      to: 'To',
    },
  },
  alertEditor: {
    editTitle: 'Edit alert',
    direction: 'Tell me when the price',
    directions: { above: 'Rises above', below: 'Falls below' },
    threshold: 'Target price',
    thresholdLegend: 'Target',
    unit: 'Unit',
    units: {
      eur_g: { symbol: '€/g', name: 'Euros per gram' },
      usd_oz: { symbol: '$/oz', name: 'US dollars per troy ounce' },
    },
    distance: '{{distance}} from the current price',
    breakEven: 'My break-even · {{price}}',
    past: {
      above:
        'The price is already above this. The alert waits until it drops below and rises again.',
      below:
        'The price is already below this. The alert waits until it climbs above and falls again.',
    },
    repeatNote:
      'You get one notification. The alert re-arms itself when the price moves back by 1%.',
    noPrice: 'You can save the alert now. It starts with the first price.',
    chartSummary: 'Over the past month the price ranged from {{low}} to {{high}}.',
    save: 'Save alert',
    saved: 'Alert saved',
    delete: 'Delete alert',
  },
  notifications: {
    title: 'Notifications',
    manage: 'Manage alerts',
    today: 'Today',
    yesterday: 'Yesterday',
    new: 'New',
    offline: 'You’re offline. Newer notifications appear when you reconnect.',
    empty: {
      title: 'Nothing yet',
      message: 'Price alerts and items that move into profit appear here.',
      action: 'Set up alerts',
    },
  },
};

export const errors = {
  alertLimitReached: 'You can have up to {{maxAlertCount}} alerts. Delete one to add another.',
  emptyQuietWindow: 'Quiet hours need different start and end times.',
};
