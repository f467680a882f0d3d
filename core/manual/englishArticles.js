export const ENGLISH_ARTICLES = {
  addItem: {
    title: 'Adding a coin or a bar',
    body: 'Tap the gold + button, then Add item. Choose the coin or bar and its fine weight is filled in. Enter the quantity, the date and the price you paid. Seller, invoice number, fees, storage location and notes are optional.',
  },
  customItem: {
    title: 'Jewellery and other custom items',
    body: 'If your piece isn’t among the types, choose Custom and enter its name, gross weight and purity. Zecchino works out the fine gold. It values the metal alone, with nothing for stones, workmanship or rarity. Only gold can be added to the portfolio.',
  },
  editItem: {
    title: 'Editing or deleting an item',
    body: 'Open the item from Items and tap Edit. Delete is in the menu at the top, and you can undo it for a few seconds. The quantity can’t go below the number you have sold. To delete an item that has sales, delete those sales first.',
  },
  findItems: {
    title: 'Searching, filtering and selecting items',
    body: 'In Items, search by name, seller or invoice number, filter by type, origin or status, and choose how to sort. Press and hold an item to select several, then sell, export or delete them together.',
  },
  inheritance: {
    title: 'Inherited and gifted gold',
    body: 'When you add the item, answer “How did you get it?” with Inheritance or Gift, enter its value when you received it, and attach the document if you have one. If you leave the value blank, its cost counts as zero: the whole sale value shows as gain, with a warning.',
  },
  foreignCurrency: {
    title: 'Purchases in lire or dollars',
    body: 'In the item’s price field, change the currency. Lire are for dates before March 2002 and convert at 1,936.27 to the euro. Dollars use the exchange rate of the purchase date, which you can correct. Today’s rate never changes what you paid.',
  },
  gain: {
    title: 'Value and gain',
    body: 'Market value is your fine gold times the gold price. Sale value is that less the sell spread, 3% unless you change it. Gain is the sale value less what you paid, fees included, so a new purchase usually starts at a small loss. Gains from sales are shown apart. “See the maths”, on the Dashboard, shows every step.',
  },
  spreads: {
    title: 'Buy and sell spreads',
    body: 'Dealers buy below the market price and sell above it. The sell spread, 3% by default, gives your realistic sale value and your gain. The buy spread, 5% by default, gives only the cost to buy today. In Settings you can change both, for everything or for each type.',
  },
  charts: {
    title: 'The Dashboard’s charts',
    body: 'The trend shows what the gold you held on each date was worth, from one day to all time, with its high and low. The dashed line is what you paid. Drag a finger along it to read any date. Further down are the split by type and a comparison with silver and Bitcoin, each starting at 100.',
  },
  recordSale: {
    title: 'Recording a sale',
    body: 'Open the item from Items and tap Record sale. Enter how many pieces you sold, the date and the total you received. You can sell just part of an item. The sale appears in the item’s history, and deleting it there brings the pieces back.',
  },
  prices: {
    title: 'Metal prices',
    body: 'Tools shows gold, silver, platinum and palladium in euros per gram and dollars per troy ounce, and the gold/silver ratio. Prices refresh every minute while the app is open. A quote over 15 minutes old is marked as stale; at weekends the market is closed.',
  },
  purity: {
    title: 'The purity calculator',
    body: 'Purity, in Tools, gives the price of a gram at 24, 22, 21.6, 18, 14 and 9 karats, or at any fineness. Type a weight to see its market value and sale value. A hallmark of 750 means 18 karats, or 75% gold.',
  },
  priceAlerts: {
    title: 'Price alerts',
    body: 'In Tools, open Alerts and tap New price alert. Choose the metal, above or below, and the price. The alert fires once when the price crosses it, even with the app closed, and re-arms itself when the price goes back by 1%. Price alerts need Premium; the notice that an item has moved into profit is free.',
  },
  notifications: {
    title: 'Notifications and quiet hours',
    body: 'In Alerts, turn on Quiet hours and choose the start and end. Notifications due in that time are held, and arrive as one summary at the end. The setting applies on all your phones. If nothing arrives, Alerts shows whether notifications are off on this phone.',
  },
  widget: {
    title: 'The home screen widget',
    body: 'Press and hold your phone’s home screen, open its widgets and choose Zecchino. The widget shows the gold price, your portfolio’s value and your gain, and refreshes the price with the app closed. In Settings you can choose market or sale value, or hide its amounts. It needs Premium.',
  },
  spreadsheetImport: {
    title: 'Importing a spreadsheet',
    body: 'Tap +, then Import spreadsheet, and pick a CSV or XLSX file. Check which column is which, fix any rows that are flagged, and confirm. There is no limit on rows. The file is read on your phone and never uploaded. It needs Premium.',
  },
  undoImport: {
    title: 'Undoing an import',
    body: 'In Settings, open Import history and tap Undo import. The items it added are removed, except those that have sales. This is free on every plan, at once or later.',
  },
  invoiceScan: {
    title: 'Scanning an invoice',
    body: 'Tap +, then Scan invoice, and take a photo or choose one. AI reads the lines, you check them, and “Add all” saves them. The photo isn’t kept by the AI service or used for training. If it can’t be read, try again in better light or enter the items by hand. It needs Premium.',
  },
  documents: {
    title: 'Photos and documents',
    body: 'Attach a photo, an invoice or another document from the item. JPEG, PNG, HEIC and PDF files up to 15 MB are accepted. Documents, in Tools, gathers them all: filter by year and type, or select several to share as a ZIP.',
  },
  report: {
    title: 'The PDF report',
    body: 'Report, in Tools, makes a PDF with a summary, a chart and the list of your items at the current price, ready to print or share. For only some items, select them in Items first. It needs Premium.',
  },
  tax: {
    title: 'The tax summary',
    body: 'Tax, in Tools, adds up a year’s purchases and sales and estimates Italy’s 26% substitute tax on the net gain, never below zero. Where a sold item has no document or invoice number, a second estimate counts its whole proceeds as gain. You can export it for your accountant. It is an estimate, not tax advice, and needs Premium.',
  },
  premium: {
    title: 'Premium and the free trial',
    body: 'The free plan holds up to 20 items. Premium adds unlimited items, price alerts, the widget, both imports, the PDF report and the tax summary. The trial lasts 7 days and needs no card. If Premium ends, all your items stay visible, editable and sellable. Prices are in the app; you cancel in your phone’s app store.',
  },
  lock: {
    title: 'PIN and fingerprint',
    body: 'Zecchino locks when it starts and after 2 minutes in the background. Unlock it with your PIN, fingerprint or face; change them in Settings, under Security. If you forget the PIN, or get it wrong five times, sign in again with your e-mail and password and choose a new one.',
  },
  signIn: {
    title: 'Password and two-step verification',
    body: 'In Settings, under Security, you can change your password, sign out of all devices, and turn on two-step verification. Signing in then also takes a 6-digit code, sent by e-mail and valid for 10 minutes. A forgotten password can be reset from the sign-in screen.',
  },
  sync: {
    title: 'Several phones and offline use',
    body: 'Sign in on another phone and your portfolio appears there. Offline you see the last prices and can still make changes, which are sent when you reconnect. If two phones change the same thing, the later change wins, and the other is listed in Sync status, under “Needs attention”.',
  },
  backup: {
    title: 'Backup and restore',
    body: 'In Settings, “Backup and restore” saves your items, sales and settings as one JSON file, and restores them after a preview. It is free on every plan. Photos and documents aren’t in that file: export them as a ZIP from the same screen.',
  },
  deleteAccount: {
    title: 'Deleting your account',
    body: 'In Settings, tap Delete account, type DELETE and confirm your password. All your data and files are erased within 24 hours and every phone is signed out. It can’t be undone. A subscription is cancelled separately, in your phone’s app store.',
  },
  privacy: {
    title: 'Privacy',
    body: 'No other user can see your portfolio. Your data is encrypted on your phone, on its way to the server and where it is stored, but not end to end: the people who run the service can technically access it. Zecchino shows no ads and sells no data. The assistant gets only what you type in this chat, and stores none of it.',
  },
  appearance: {
    title: 'Language, currency, theme and hidden amounts',
    body: 'In Settings, choose English or Italian, euros or dollars, and a light or dark theme. Tax is always in euros. To hide all amounts, tap the eye at the top of the Dashboard; tap it again to show them.',
  },
  dealers: {
    title: 'Finding a dealer',
    body: 'Dealers, in Tools, lists gold dealers by distance from you or from a city, with directions and their websites. The list is short, so check before you visit, and use “Search this area in Maps” to find more. Zecchino itself doesn’t buy or sell gold.',
  },
  news: {
    title: 'News and videos',
    body: 'News, in Tools, lists recent articles and videos about gold, with their source and age. They open inside the app. Pull down to refresh. Offline you see the last list.',
  },
  advice: {
    title: 'No financial or tax advice',
    body: 'Zecchino is a personal tracking tool. It can’t tell you whether or when to buy or sell, what to choose, or where prices are going. For decisions about your money or your taxes, talk to a qualified adviser.',
  },
};
