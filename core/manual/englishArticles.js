export const ENGLISH_ARTICLES = {
  addItem: {
    title: 'Adding a coin or a bar',
    body: 'Tap the gold + button, then Add item. Choose the coin or bar and its fine weight is filled in. Enter the quantity, the date and the price you paid. Seller, invoice number, fees, storage location and notes are optional.',
    keywords:
      'add new purchase buy bought enter record register start maple leaf eagle acquired picked ordered insert input include create',
    questions:
      'How do I add a coin? Where do I enter a purchase? I have bought a bar. How do I get started? How do I put in my gold?',
  },
  customItem: {
    title: 'Jewellery and other custom items',
    body: 'If your piece isn’t among the types, choose Custom and enter its name, gross weight and purity. Zecchino works out the fine gold. It values the metal alone, with nothing for stones, workmanship or rarity. Only gold can be added to the portfolio.',
    keywords:
      'add jewelry ring necklace bracelet chain earrings medal rare collectible missing unlisted silver earring pendant brooch watch nugget dental unusual own type',
    questions:
      'Can I track a wedding ring? My coin is not in the list. I cannot find my coin among the types. Can I add silver? How do I add a necklace?',
  },
  editItem: {
    title: 'Editing or deleting an item',
    body: 'Open the item from Items and tap Edit. Delete is in the menu at the top, and you can undo it for a few seconds. The quantity can’t go below the number you have sold. To delete an item that has sales, delete those sales first.',
    keywords:
      'change correct fix mistake wrong typo typed modify update remove erase twice duplicate coin amend adjust rename incorrect accidentally accident error discard',
    questions:
      'I entered a coin two times. I added the same bar again. The date is wrong. How do I change the price I paid? How do I delete a coin?',
  },
  findItems: {
    title: 'Searching, filtering and selecting items',
    body: 'In Items, search by name, seller or invoice number, filter by type, origin or status, and choose how to sort. Press and hold an item to select several, then sell, export or delete them together.',
    keywords:
      'find look order sort list several multiple many bulk once together arrange rank oldest newest alphabetical group narrow locate tick',
    questions:
      'Show only the coins from one seller. Show only my bars. Where is an item I added? Can I delete many at once? Which item has gained most?',
  },
  inheritance: {
    title: 'Inherited and gifted gold',
    body: 'When you add the item, answer “How did you get it?” with Inheritance or Gift, enter its value when you received it, and attach the document if you have one. If you leave the value blank, its cost counts as zero: the whole sale value shows as gain, with a warning.',
    keywords:
      'inheritance present donation heir estate left gave given grandfather grandmother grandma father mother parents uncle aunt wedding christening late died death passed bequest husband wife dad mum grandpa family heirloom birthday free',
    questions:
      'I inherited coins. I did not pay for them. What price do I enter for a gift? They belonged to my father. I do not know what they cost.',
  },
  foreignCurrency: {
    title: 'Purchases in lire or dollars',
    body: 'In the item’s price field, change the currency. Lire are for dates before March 2002 and convert at 1,936.27 to the euro. Dollars use the exchange rate of the purchase date, which you can correct. Today’s rate never changes what you paid.',
    keywords:
      'lira usd paid old before abroad convert conversion america nineties eighties foreign francs pounds',
    questions:
      'I paid in lire. I bought it in dollars. I bought it before the euro. Which exchange rate is used?',
  },
  gain: {
    title: 'Value and gain',
    body: 'Market value is your fine gold times the gold price. Sale value is that less the sell spread, 3% unless you change it. Gain is the sale value less what you paid, fees included, so a new purchase usually starts at a small loss. Gains from sales are shown apart. “See the maths”, on the Dashboard, shows every step.',
    keywords:
      'profit loss losing earned made money worth calculate calculation worked negative red minus break even total portfolio percentage ahead behind overall spent invested return yield winning richer formula maths',
    questions:
      'How much have I made? What is my collection worth? Am I up or down? Why does it show a loss? Where does this number come from? What would I get if I sold today?',
  },
  spreads: {
    title: 'Buy and sell spreads',
    body: 'Dealers buy below the market price and sell above it. The sell spread, 3% by default, gives your realistic sale value and your gain. The buy spread, 5% by default, gives only the cost to buy today. In Settings you can change both, for everything or for each type.',
    keywords:
      'commission margin markup cut percent discount deduct keeps takes charges lower less difference bid ask fee haircut offer realistic estimate',
    questions:
      'Why is the sale value lower than the market value? Why is 3% taken off? My dealer pays less. Why are there two values? How do I change the percentage?',
  },
  charts: {
    title: 'The Dashboard’s charts',
    body: 'The trend shows what the gold you held on each date was worth, from one day to all time, with its high and low. The dashed line is what you paid. Drag a finger along it to read any date. Further down are the split by type and a comparison with silver and Bitcoin, each starting at 100.',
    keywords:
      'graph trend history past month year ago performance compare versus crypto pie dotted plot curve timeline evolution weeks months diagram allocation breakdown',
    questions:
      'What was it worth a year ago? Has bitcoin done better? What is the dashed line? How has it changed over time? What was the highest value?',
  },
  recordSale: {
    title: 'Recording a sale',
    body: 'Open the item from Items and tap Record sale. Enter how many pieces you sold, the date and the total you received. You can sell just part of an item. The sale appears in the item’s history, and deleting it there brings the pieces back.',
    keywords:
      'sold sell partial half buyer proceeds cashed coins remaining cash disposed parted offloaded resold traded gone',
    questions:
      'I sold some coins. I no longer have one. I got rid of a bar. How do I mark a sovereign as sold? I entered a sale by mistake.',
  },
  prices: {
    title: 'Metal prices',
    body: 'Tools shows gold, silver, platinum and palladium in euros per gram and dollars per troy ounce, and the gold/silver ratio. Prices refresh every minute while the app is open. A quote over 15 minutes old is marked as stale; at weekends the market is closed.',
    keywords:
      'live spot quote today current update often frequency stuck frozen moving saturday sunday rate outdated delayed real time source realtime',
    questions:
      'What is the price today? How much is an ounce? How much is silver? The price is not changing. How often do prices update?',
  },
  purity: {
    title: 'The purity calculator',
    body: 'Purity, in Tools, gives the price of a gram at 24, 22, 21.6, 18, 14 and 9 karats, or at any fineness. Type a weight to see its market value and sale value. A hallmark of 750 means 18 karats, or 75% gold.',
    keywords:
      'karat carat kt 24k 22k 18k 14k 9k 585 750 916 scrap stamped weighs ring bracelet necklace mark stamp hallmark alloy melt pure 375 900 999 fetch',
    questions:
      'What is 18 karat worth? How much is my chain worth? What does 750 mean? How much pure gold is in it?',
  },
  priceAlerts: {
    title: 'Price alerts',
    body: 'In Tools, open Alerts and tap New price alert. Choose the metal, above or below, and the price. The alert fires once when the price crosses it, even with the app closed, and re-arms itself when the price goes back by 1%. Price alerts need Premium; the notice that an item has moved into profit is free.',
    keywords:
      'notify warn tell message ping alarm threshold target reaches hits drops falls rises under over remind reminder heads level spike crash dips climbs',
    questions:
      'Let me know when it goes above a price. Can I get a notification when it falls? Tell me when I am in profit. How do I set a target?',
  },
  notifications: {
    title: 'Notifications and quiet hours',
    body: 'In Alerts, turn on Quiet hours and choose the start and end. Notifications due in that time are held, and arrive as one summary at the end. The setting applies on all your phones. If nothing arrives, Alerts shows whether notifications are off on this phone.',
    keywords:
      'night sleep asleep wake disturb silence silent mute buzzing evening receive getting quiet annoying bothering morning bedtime midnight sound vibrate overnight',
    questions:
      'I do not get notifications. My alert did not arrive. Do not wake me at night. Can I stop notifications in the evening?',
  },
  widget: {
    title: 'The home screen widget',
    body: 'Press and hold your phone’s home screen, open its widgets and choose Zecchino. The widget shows the gold price, your portfolio’s value and your gain, and refreshes the price with the app closed. In Settings you can choose market or sale value, or hide its amounts. It needs Premium.',
    keywords:
      'homescreen glance without opening launcher tile icons desktop shortcut front wallpaper',
    questions:
      'Can I see the price without opening it? Put it on my home screen. The widget is not updating.',
  },
  spreadsheetImport: {
    title: 'Importing a spreadsheet',
    body: 'Tap +, then Import spreadsheet, and pick a CSV or XLSX file. Check which column is which, fix any rows that are flagged, and confirm. There is no limit on rows. The file is read on your phone and never uploaded. It needs Premium.',
    keywords:
      'excel sheet table list bring load upload transfer migrate rows columns pc computer laptop hundreds numbers libreoffice',
    questions:
      'I keep everything in Excel. Do I have to type them all in one by one? Can I import from another tracker? I have a Google Sheet.',
  },
  undoImport: {
    title: 'Undoing an import',
    body: 'In Settings, open Import history and tap Undo import. The items it added are removed, except those that have sales. This is free on every plan, at once or later.',
    keywords:
      'imported revert reverse rollback cancel wrong mistake twice duplicates spreadsheet excel file doubled double messed',
    questions:
      'I imported the wrong file. Can I take back an import? The spreadsheet went in twice.',
  },
  invoiceScan: {
    title: 'Scanning an invoice',
    body: 'Tap +, then Scan invoice, and take a photo or choose one. AI reads the lines, you check them, and “Add all” saves them. The photo isn’t kept by the AI service or used for training. If it can’t be read, try again in better light or enter the items by hand. It needs Premium.',
    keywords:
      'photograph picture snap camera receipt paper automatically recognise read ocr fill typing bill scanner extract capture detect details',
    questions:
      'Can I take a picture of the receipt? Can it read an invoice for me? It could not read my invoice.',
  },
  documents: {
    title: 'Photos and documents',
    body: 'Attach a photo, an invoice or another document from the item. JPEG, PNG, HEIC and PDF files up to 15 MB are accepted. Documents, in Tools, gathers them all: filter by year and type, or select several to share as a ZIP.',
    keywords:
      'attach attachment receipts certificate paperwork gallery saved uploaded download proof copy store archive image scans',
    questions:
      'Where are my invoices? Where do I keep receipts? Can I add a photo of a coin? How do I send all my invoices?',
  },
  report: {
    title: 'The PDF report',
    body: 'Report, in Tools, makes a PDF with a summary, a chart and the list of your items at the current price, ready to print or share. For only some items, select them in Items first. It needs Premium.',
    keywords:
      'print printout printable paper inventory statement insurance insurer notary bank export holdings document hard copy lawyer heirs overview',
    questions:
      'Can I print my list? I need a list for the insurance. How do I leave a list for my children?',
  },
  tax: {
    title: 'The tax summary',
    body: 'Tax, in Tools, adds up a year’s purchases and sales and estimates Italy’s 26% substitute tax on the net gain, never below zero. Where a sold item has no document or invoice number, a second estimate counts its whole proceeds as gain. You can export it for your accountant. It is an estimate, not tax advice, and needs Premium.',
    keywords:
      'taxes taxman owe capital gains declare return accountant fiscal revenue duty hmrc irs levy filing 26',
    questions:
      'How much tax will I pay? What do I give my accountant? What if I sell without an invoice? Do I have to declare a sale?',
  },
  premium: {
    title: 'Premium and the free trial',
    body: 'The free plan holds up to 20 items. Premium adds unlimited items, price alerts, the widget, both imports, the PDF report and the tax summary. The trial lasts 7 days and needs no card. If Premium ends, all your items stay visible, editable and sellable. Prices are in the app; you cancel in your phone’s app store.',
    keywords:
      'subscription subscribe unsubscribe cancel renew refund charged pay cost monthly yearly upgrade limit maximum twenty expire plan paid paying billing membership pro fee locked price',
    questions:
      'Is it free? How much does it cost? Why can I not add more coins? How do I stop paying each month? What happens when the trial ends? Why is there a padlock?',
  },
  lock: {
    title: 'PIN and fingerprint',
    body: 'Zecchino locks when it starts and after 2 minutes in the background. Unlock it with your PIN, fingerprint or face; change them in Settings, under Security. If you forget the PIN, or get it wrong five times, sign in again with your e-mail and password and choose a new one.',
    keywords:
      'lock locked unlock forgot forgotten remember passcode code biometric face touch id finger kids children wife stranger snooping thumb protect',
    questions:
      'I forgot my PIN. Can I open it with my face? How do I change the code? Why does it keep asking for a code?',
  },
  signIn: {
    title: 'Password and two-step verification',
    body: 'In Settings, under Security, you can change your password, sign out of all devices, and turn on two-step verification. Signing in then also takes a 6-digit code, sent by e-mail and valid for 10 minutes. A forgotten password can be reset from the sign-in screen.',
    keywords:
      'login logout 2fa factor authentication email code stolen hacked protect secure account sign reset verification thief locked',
    questions:
      'I cannot log in. I cannot get into my account. Someone stole my phone. I lost my phone. The e-mail code did not arrive. How do I log out?',
  },
  sync: {
    title: 'Several phones and offline use',
    body: 'Sign in on another phone and your portfolio appears there. Offline you see the last prices and can still make changes, which are sent when you reconnect. If two phones change the same thing, the later change wins, and the other is listed in Sync status, under “Needs attention”.',
    keywords:
      'sync synchronise new second device tablet ipad switch move lose internet connection signal wifi cloud data coverage reception plane airplane network iphone android replace broken reinstall',
    questions:
      'I changed phone. Does it work without internet? Can I use it on two phones? My changes are not on my other phone.',
  },
  backup: {
    title: 'Backup and restore',
    body: 'In Settings, “Backup and restore” saves your items, sales and settings as one JSON file, and restores them after a preview. It is free on every plan. Photos and documents aren’t in that file: export them as a ZIP from the same screen.',
    keywords:
      'copy save export download recover data everything computer safekeeping shut down lost archive drive usb',
    questions:
      'I want a copy of my data. How do I save everything? Can I get my data out? How do I restore a file?',
  },
  deleteAccount: {
    title: 'Deleting your account',
    body: 'In Settings, tap Delete account, type DELETE and confirm your password. All your data and files are erased within 24 hours and every phone is signed out. It can’t be undone. A subscription is cancelled separately, in your phone’s app store.',
    keywords:
      'close remove erase wipe profile permanently forever everything leave gdpr deactivate terminate quit unregister cancel',
    questions:
      'Forget everything about me. I do not want to use it any more. Delete all my data. How do I close my account?',
  },
  privacy: {
    title: 'Privacy',
    body: 'No other user can see your portfolio. Your data is encrypted on your phone, on its way to the server and where it is stored, but not end to end: the people who run the service can technically access it. Zecchino shows no ads and sells no data. The assistant gets only what you type in this chat, and stores none of it.',
    keywords:
      'private safe confidential anyone someone else access share third parties advertising encryption information staff company developers spy secret anonymous authorities know',
    questions:
      'Who can see what I own? Is my data safe? Do you sell my data? Does the government know what I have? Where is my data stored?',
  },
  appearance: {
    title: 'Language, currency, theme and hidden amounts',
    body: 'In Settings, choose English or Italian, euros or dollars, and a light or dark theme. Tax is always in euros. To hide all amounts, tap the eye at the top of the Dashboard; tap it again to show them.',
    keywords:
      'display switch mode colours black white usd conceal blur dots numbers figures balance english italian translate bright night shoulder public',
    questions:
      'Show everything in dollars. Can I see values in dollars? Is there a dark mode? Hide my total in public. Change it to Italian.',
  },
  dealers: {
    title: 'Finding a dealer',
    body: 'Dealers, in Tools, lists gold dealers by distance from you or from a city, with directions and their websites. The list is short, so check before you visit, and use “Search this area in Maps” to find more. Zecchino itself doesn’t buy or sell gold.',
    keywords:
      'shop store near nearby nearest closest local around town map address place jeweller pawn pawnshop pawnbroker trader merchant area city rome milan',
    questions:
      'Where can I sell? Where can I buy coins? Who buys gold in my city? Is there a shop near me?',
  },
  news: {
    title: 'News and videos',
    body: 'News, in Tools, lists recent articles and videos about gold, with their source and age. They open inside the app. Pull down to refresh. Offline you see the last list.',
    keywords:
      'headlines read watch youtube latest happening press stories papers newspaper media journalists commentary analysis informed updates',
    questions:
      'What is happening in the market? Why did the price move? Is there anything to read?',
  },
  advice: {
    title: 'No financial or tax advice',
    body: 'Zecchino is a personal tracking tool. It can’t tell you whether or when to buy or sell, what to choose, or where prices are going. For decisions about your money or your taxes, talk to a qualified adviser.',
    keywords:
      'should recommend suggest advise good right best better time moment idea invest investment forecast predict prediction future next wait think wise smart opinion hold outlook expect cheap expensive savings',
    questions:
      'Should I sell? Should I buy more? Are coins or bars better? Will it go up? Is it worth buying? Do I sell now or keep it?',
  },
};
