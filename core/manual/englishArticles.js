export const ENGLISH_ARTICLES = {
  addItem: {
    title: 'Adding a coin or a bar',
    paragraphs: [
      'Tap the gold + button, then “Add item”. Choose the coin or bar and its fine weight is filled in. Enter the quantity, the date and the price you paid.',
      'Seller, invoice number, fees, storage location and notes are optional. To repeat a purchase, open the item and choose “Buy again” from the menu at the top.',
    ],
  },
  customItem: {
    title: 'Jewellery and other custom items',
    paragraphs: [
      'If your piece isn’t in the list when you add an item, choose “Custom” and enter its name, gross weight and purity. Zecchino works out the fine gold.',
      'It values the metal alone, with nothing for stones, workmanship or rarity. Only gold can be added to the portfolio.',
    ],
  },
  editItem: {
    title: 'Editing or deleting an item',
    paragraphs: [
      'Open the item from Items and tap “Edit”. The quantity can’t go below the number you have sold.',
      '“Delete item” is in the menu at the top, and you can undo it for a few seconds. To delete an item that has sales, delete those sales first.',
    ],
  },
  findItems: {
    title: 'Searching, filtering and selecting items',
    paragraphs: [
      'In Items, search by name, seller or invoice number, filter by type or origin, and choose how to sort. The status filter shows the items you have sold.',
      'Press and hold an item to select several, then sell, export or delete them together.',
    ],
  },
  inheritance: {
    title: 'Inherited and gifted gold',
    paragraphs: [
      'When you add the item, answer “How did you get it?” with “Inheritance” or “Gift”. Enter its value when you received it, and attach the document if you have one.',
      'If you leave the value blank, its cost counts as zero: the whole sale value shows as gain, in the tax estimate too.',
    ],
  },
  foreignCurrency: {
    title: 'Purchases in lire or dollars',
    paragraphs: [
      'In the item’s price field, tap the currency to change it. Lire are for dates before March 2002 and convert at 1,936.27 to the euro. Dollars use the exchange rate of the purchase date, which you can correct.',
      'Today’s rate never changes what you paid. For any other currency, enter what it cost you in euros.',
    ],
  },
  gain: {
    title: 'Value and gain',
    paragraphs: [
      'Market value is your fine gold times the gold price. Sale value is that less the sell spread, 3% unless you change it. Gain is the sale value less what you paid, fees included, so a new purchase usually starts at a small loss. Gains from sales are shown apart.',
      'On the Dashboard, “See the maths” shows every step, and “What if gold moves?” shows your gain at another price.',
    ],
  },
  spreads: {
    title: 'Buy and sell spreads',
    paragraphs: [
      'Dealers buy below the market price and sell above it. The sell spread, 3% by default, gives your realistic sale value and your gain. The buy spread, 5% by default, gives only the cost to buy today.',
      'In Settings, “Spreads” lets you change both, for all your gold or for each type.',
    ],
  },
  charts: {
    title: 'The Dashboard’s charts',
    paragraphs: [
      'The trend shows what the gold you held on each date was worth, from one day to all time, with its high and low. The dashed line is what you paid. Drag a finger along the chart to read any date.',
      'Further down are the split by type and a comparison of gold with silver and Bitcoin, each starting at 100.',
    ],
  },
  recordSale: {
    title: 'Recording a sale',
    paragraphs: [
      'Open the item from Items and tap “Record sale”. Enter how many pieces you sold, the date and the total you received. You can sell just some of the pieces.',
      'The sale appears on the item’s page, and deleting it there brings the pieces back.',
    ],
  },
  prices: {
    title: 'Metal prices',
    paragraphs: [
      'Tools shows gold, silver, platinum and palladium in euros per gram and dollars per troy ounce, and the gold/silver ratio. Tap one for its chart.',
      'Prices refresh every minute while the app is open. A quote over 15 minutes old is marked as stale. At weekends the market is closed, so prices stand still.',
    ],
  },
  purity: {
    title: 'The purity calculator',
    paragraphs: [
      'In Tools, “Purity” gives the price of a gram at 24, 22, 21.6, 18, 14 and 9 karats, or at any fineness. Type a weight to see its market value and sale value.',
      'A hallmark of 750 means 18 karats, or 75% gold.',
    ],
  },
  priceAlerts: {
    title: 'Price alerts',
    paragraphs: [
      'In Tools, open “Alerts” and tap “New price alert”. Choose the metal, above or below, and the price. You are told once when the price crosses it, even with the app closed. The alert re-arms itself when the price moves back by 1%.',
      'Price alerts need Premium. The notice that an item has moved into profit is free.',
    ],
  },
  notifications: {
    title: 'Notifications and quiet hours',
    paragraphs: [
      'In “Alerts”, turn on “Quiet hours” and choose the start and end. Notifications due in that time are held, and arrive as one summary at the end. The setting applies on all your phones.',
      'If nothing arrives, the same screen shows whether notifications are off on this phone. Past ones are under the bell on the Dashboard.',
    ],
  },
  widget: {
    title: 'The home screen widget',
    paragraphs: [
      'Press and hold your phone’s home screen, open its widgets and choose Zecchino. The widget shows the gold price, your portfolio’s value and your gain, and updates about every 30 minutes, even with the app closed.',
      'In Settings, “Widget” lets you choose market or sale value, or hide the amounts. It needs Premium.',
    ],
  },
  spreadsheetImport: {
    title: 'Importing a spreadsheet',
    paragraphs: [
      'Tap +, then “Import spreadsheet”, and pick a CSV or XLSX file. Check which column is which, fix any rows that are flagged, and confirm.',
      'There is no limit on rows, in a file of up to 50 MB. The file is read on your phone and never uploaded. It needs Premium.',
    ],
  },
  undoImport: {
    title: 'Undoing an import',
    paragraphs: [
      'In Settings, open “Import history”, find the import and tap “Undo import”. The items it added are removed, even if you edited them. Those with sales are kept.',
      'This is free on every plan, at once or later.',
    ],
  },
  invoiceScan: {
    title: 'Scanning an invoice',
    paragraphs: [
      'Tap +, then “Scan invoice”, and take a photo or choose one. AI reads the lines, you check them, and “Add all” saves them. If it can’t be read, try again in better light or enter the items by hand.',
      'The AI service doesn’t keep the photo or train on it. Scanning needs Premium and a connection.',
    ],
  },
  documents: {
    title: 'Photos and documents',
    paragraphs: [
      'Open an item to attach a photo, and an invoice or another document. JPEG, PNG, HEIC and PDF files up to 15 MB are accepted.',
      'In Tools, “Documents” gathers them all: filter by year and type, or select several to share as a ZIP.',
    ],
  },
  report: {
    title: 'The PDF report',
    paragraphs: [
      'In Tools, “Report” makes a PDF with a summary, a chart and the list of your items at the current price, ready to print or share. You choose whether it shows your costs and where the items are kept.',
      'For only some items, select them in Items and tap “Export”. It needs Premium.',
    ],
  },
  tax: {
    title: 'The tax summary',
    paragraphs: [
      'In Tools, “Tax” adds up a year’s purchases and sales and estimates Italy’s 26% substitute tax on the net gain, never below zero. Where a sold item has no document or invoice number, a second estimate counts its whole proceeds as gain.',
      'You can export it for your accountant. It is an estimate, not tax advice, and needs Premium.',
    ],
  },
  premium: {
    title: 'Premium and the free trial',
    paragraphs: [
      'The free plan holds up to 20 items. Premium adds unlimited items, price alerts, the widget, invoice scan, spreadsheet import, the PDF report and the tax summary.',
      'The trial lasts 7 days, needs no card and ends by itself. You see what a subscription costs before you subscribe, and cancel it in your phone’s app store. If Premium ends, you can still view, edit and sell all your items.',
    ],
  },
  lock: {
    title: 'PIN and fingerprint',
    paragraphs: [
      'Zecchino locks when it starts and after 2 minutes away from it. In Settings, under “Security”, you can change your PIN and turn on fingerprint or face unlock.',
      'If you forget the PIN, or get it wrong five times, sign in again with your e-mail and password and choose a new one. Nothing is lost.',
    ],
  },
  signIn: {
    title: 'Password and two-step verification',
    paragraphs: [
      'In Settings, under “Security”, you can change your password and turn on two-step verification. Signing in then also takes a 6-digit code, sent by e-mail and valid for 10 minutes. If it doesn’t arrive, check your spam folder.',
      'A forgotten password can be reset from the sign-in screen. If a phone is lost or stolen, sign in on another and tap “Sign out of all devices”.',
    ],
  },
  sync: {
    title: 'Several phones and offline use',
    paragraphs: [
      'Your portfolio is saved in your account: sign in on another phone and it appears there. Offline you see the last prices and can still add, edit and sell. Your changes are sent when you reconnect.',
      'If two phones edit the same item, the later edit wins. A change that couldn’t be applied is listed in “Sync status”, under “Needs attention”.',
    ],
  },
  backup: {
    title: 'Backup and restore',
    paragraphs: [
      'In Settings, “Backup and restore” saves your items, sales, alerts and settings as one JSON file, with no password. Photos and documents aren’t in it: save them as a ZIP from the same screen.',
      'Backups are free. Restoring shows a preview first, and needs Premium only if it takes you past 20 items. For a spreadsheet, select items in Items and tap “Export”.',
    ],
  },
  deleteAccount: {
    title: 'Deleting your account',
    paragraphs: [
      'In Settings, tap “Delete account”, type DELETE and confirm your password. All your data and files are erased within 24 hours and every phone is signed out. It can’t be undone.',
      'A subscription is cancelled separately, in your phone’s app store.',
    ],
  },
  privacy: {
    title: 'Privacy',
    paragraphs: [
      'No other user can see your portfolio. It is encrypted in the app, on its way to the server and where it is stored, but not end to end: the people who run the service can technically access it. The widget’s totals and files you export aren’t encrypted.',
      'Zecchino shows no ads and sells no data. The assistant never gets your holdings, and doesn’t store the chat.',
    ],
  },
  appearance: {
    title: 'Language, currency, theme and hidden amounts',
    paragraphs: [
      'In Settings, choose English or Italian, euros or dollars, and a light or dark theme. Tax is always in euros.',
      'To hide your amounts, tap the eye at the top of the Dashboard. Tap it again to show them.',
    ],
  },
  dealers: {
    title: 'Finding a dealer',
    paragraphs: [
      'In Tools, “Dealers” lists gold dealers by distance from you or from a city, with directions and their websites. Check with a dealer before you visit.',
      'The list is short: “Search this area in Maps” finds more. Zecchino itself doesn’t buy or sell gold.',
    ],
  },
  news: {
    title: 'News and videos',
    paragraphs: [
      'In Tools, “News” lists recent articles and videos about gold, with their source and age. They open inside the app.',
      'Pull down to refresh. Offline you see the last list.',
    ],
  },
  advice: {
    title: 'No financial or tax advice',
    paragraphs: [
      'Zecchino is a personal tracking tool. It can’t tell you whether or when to buy or sell, what to choose, or where prices are going.',
      'For decisions about your money or your taxes, talk to a qualified adviser.',
    ],
  },
};
