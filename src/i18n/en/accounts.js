const SIGNED_OUT = {
  heading: 'Sign in again',
  message: 'You were signed out for your security. Your data is safe.',
};

export const messages = {
  auth: {
    email: 'E-mail',
    emailPlaceholder: 'name@example.com',
    password: 'Password',
    passwordHint: 'At least 8 characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    welcome: {
      title: 'Know what your\ngold is worth',
      message: 'Your coins and bars at today’s price, and what you have gained on each.',
      start: 'Create a free account',
    },
    signIn: {
      heading: 'Welcome back',
      message: 'Sign in to see your gold.',
      submit: 'Sign in',
      forgotPassword: 'Forgot your password?',
    },
    signUp: {
      heading: 'Create your account',
      message: 'Free for up to 20 items, with no ads.',
      submit: 'Create account',
      agreement: 'By creating an account you accept the Terms.',
    },
    reset: {
      heading: 'Reset your password',
      message: 'We’ll e-mail you a link to choose a new one.',
      submit: 'Send the link',
      sentHeading: 'Check your e-mail',
      sentMessage:
        'If there is an account for {{email}}, the link is on its way. It may land in your spam folder.',
      tryAgain: 'Send it again',
    },
    endReasons: {
      signedOut: SIGNED_OUT,
      sessionRevoked: SIGNED_OUT,
      secondFactorRequired: {
        heading: 'Sign in again',
        message: 'Your account needs a code as well as the password.',
      },
      pinAttemptsExceeded: {
        heading: 'Too many wrong PINs',
        message: 'Sign in to choose a new PIN. Nothing is lost.',
      },
      pinForgotten: { heading: 'Sign in again', message: 'Then you can choose a new PIN.' },
      signedOutEverywhere: {
        heading: 'Signed out everywhere',
        message: 'Every device now needs your password.',
      },
    },
  },
  verification: {
    title: 'Two-step verification',
    heading: 'Enter your code',
    messages: {
      signIn: 'To finish signing in, enter the 6-digit code we’re sending to {{email}}.',
      enable:
        'To turn it on, enter the 6-digit code we’re sending to {{email}}. Your other devices will be signed out.',
      disable: 'To turn it off, enter the 6-digit code we’re sending to {{email}}.',
      passwordChanged:
        'Your password has changed. To stay signed in, enter the 6-digit code we’re sending to {{email}}.',
    },
    codeLabel: '6-digit code',
    validity: 'The code is valid for {{minutes}} minutes.',
    checking: 'Checking…',
    sending: 'Sending the code…',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
  },
  lock: {
    enterTitle: 'Enter your PIN',
    chooseTitle: 'Choose a PIN',
    chooseMessage: '4 to 6 digits, to open Zecchino on this phone.',
    confirmTitle: 'Repeat your PIN',
    confirmMessage: 'Enter the same digits again.',
    mismatch: 'The two PINs were different. Try again.',
    startAgain: 'Start again',
    useAnotherAccount: 'Use another account',
    backspace: 'Delete last digit',
    enteredDigits_one: '{{count}} digit entered',
    enteredDigits_other: '{{count}} digits entered',
    wrongPin_one: 'Wrong PIN. {{count}} attempt left, then you will need your password.',
    wrongPin_other: 'Wrong PIN. {{count}} attempts left.',
    signingOut: 'Signing you out…',
    biometricPrompt: 'Unlock Zecchino',
    biometrics: { fingerprint: 'Unlock with fingerprint', face: 'Unlock with your face' },
    offer: {
      title: 'Open Zecchino faster',
      message: 'Let your phone recognise you instead of typing. Your PIN will always work too.',
      cancel: 'Not now',
    },
    forgotten: {
      title: 'Forgot your PIN?',
      message:
        'Sign in with your password and choose a new PIN. You need a connection, and nothing is lost.',
      confirm: 'Sign in with password',
      cancel: 'Back to PIN',
    },
  },
  security: {
    title: 'Security',
    summary: {
      pinOnly: {
        title: 'Protected by your PIN',
        message: 'With two-step verification, a stolen password is not enough to see your gold.',
      },
      twoFactor: {
        title: 'Protected by PIN and code',
        message: 'Signing in takes your password and a code from your e-mail.',
      },
    },
    deviceSection: 'On this phone',
    accountSection: 'Your account',
    offline: 'You are offline. These settings need a connection.',
    pin: {
      title: 'Change PIN',
      subtitle: 'Locks 2 minutes after you leave',
      currentTitle: 'Enter your current PIN',
      newTitle: 'Choose a new PIN',
      changed: 'PIN changed',
    },
    biometrics: {
      subtitle: 'Your PIN always works too',
      unavailableTitle: 'Fingerprint or face',
      unavailableSubtitle: 'Set one up in your phone’s settings first',
    },
    twoFactor: {
      subtitle: 'An e-mailed code to sign in',
      enabled: 'Two-step verification is on',
      disabled: 'Two-step verification is off',
    },
    password: {
      title: 'Change password',
      notice: 'Your other devices will be signed out. This phone stays signed in.',
      current: 'Current password',
      new: 'New password',
      submit: 'Save new password',
      changed: 'Password changed',
      leave: {
        title: 'Leave without the code?',
        message:
          'Your password has already changed. Without the code you will have to sign in again.',
      },
    },
    signOutEverywhere: {
      title: 'Sign out of all devices',
      subtitle: 'If a phone is lost or stolen',
    },
  },
  signOut: {
    title: 'Sign out',
    unsynced: {
      title_one: '{{count}} change is not synced',
      title_other: '{{count}} changes are not synced',
      message_one: 'It exists only on this phone. Signing out now deletes it.',
      message_other: 'They exist only on this phone. Signing out now deletes them.',
      confirm: 'Sign out anyway',
      cancel: 'Stay signed in',
    },
    everywhere: {
      title: 'Sign out of all devices?',
      message:
        'Every phone, this one included, will need your password again. One that is offline is signed out when it reconnects.',
      confirm: 'Sign out everywhere',
    },
  },
  accountDeletion: {
    title: 'Delete account',
    warningTitle: 'This can’t be undone',
    warningMessage:
      'All your items, sales, alerts, photos and documents are deleted, and every device is signed out.',
    subscription: {
      general: 'This does not cancel a subscription. If you have one, cancel it in {{storeName}}.',
      renewing: 'Your subscription keeps renewing until you cancel it in {{storeName}}.',
      manage: 'Manage',
    },
    exportSection: 'Keep a copy first',
    backup: 'Save a backup',
    documents: 'Export documents as ZIP',
    keywordLabel: 'Type {{keyword}} to confirm',
    submit: 'Delete my account',
    deleted: {
      title: 'Account deleted',
      message: 'Your account and its data have been deleted. Thank you for using Zecchino.',
    },
  },
  errorBoundary: {
    title: 'Something went wrong',
    message: 'Zecchino couldn’t show this screen. Everything you saved is safe.',
    reset: 'Back to the start',
    signInAgain: 'Sign out and in again',
  },
  legal: {
    titles: { Privacy: 'Privacy', Terms: 'Terms', About: 'About' },
    operator: 'Operator and data controller',
    contact: 'Contact us',
    privacy: {
      summary: {
        title: 'Your gold is your business',
        text: 'Zecchino shows no ads, sells no data and has no analytics. We use your data only to run the app for you.',
      },
      storedData: {
        title: 'What we store',
        text: 'Your e-mail address, items, sales, photos and documents, daily portfolio totals, alerts and notifications, settings, plan and purchase references, and a token for each phone that receives notifications.',
      },
      serverEncryption: {
        title: 'On our servers',
        text: 'Your data is encrypted on its way to Google Firebase, which hosts it, and encrypted there at rest. No other user can read it. It is not end-to-end encrypted: our server reads it to send your alerts, and the people who run the service can technically access it.',
      },
      deviceEncryption: {
        title: 'On your phone',
        text: 'Your portfolio and unsynced changes are encrypted with AES-256, with a key in the phone’s secure storage. Your PIN is kept only as a salted hash and never leaves the phone. The widget’s totals, and files that you export or open in another app, are not encrypted by Zecchino.',
      },
      localData: {
        title: 'What we never receive',
        text: 'Spreadsheets are read on your phone, and only the rows you import are saved. Your location is used on the phone to sort dealers. Your fingerprint, face and card details never reach us.',
      },
      ai: {
        title: 'Invoice scan and assistant',
        text: 'An invoice you scan, or a question you ask, goes to an AI model only to get its answer. The model does not keep it or train on it. The assistant never receives your holdings.',
      },
      thirdParties: {
        title: 'Who else is involved',
        text: 'Apple or Google handle payments, deliver notifications and draw the map. A mail provider delivers your codes. News and videos load from their publishers, under their own privacy and advertising rules. Our host keeps technical logs, such as IP addresses.',
      },
      rights: {
        title: 'Your rights',
        text: 'We keep your data for as long as you have an account. You can correct or export it at any time. Deleting your account in Settings removes it from our servers within 24 hours. You can also complain to your data protection authority.',
      },
    },
    terms: {
      summary: {
        title: 'A tracker, not an adviser',
        text: 'Zecchino is a personal record of your gold. It gives no financial or tax advice, and it does not buy, sell or hold gold.',
      },
      estimates: {
        title: 'Values are estimates',
        text: 'Prices can be late or wrong, and a dealer may offer more or less than the sale value shown. Check what a scan, an import or the assistant gives you. Listing a dealer is not a recommendation.',
      },
      tax: {
        title: 'The tax summary is a guide',
        text: 'It is worked out from what you enter, with the assumptions shown beside it. It is not a tax return. Ask a qualified adviser before you file.',
      },
      account: {
        title: 'Your account',
        text: 'What you record stays yours. Keep your password and PIN to yourself, and upload only files you have the right to use. You can delete your account at any time.',
      },
      subscription: {
        title: 'Premium',
        text: 'The 7-day trial needs no card and ends by itself. A subscription is billed by your phone’s app store and renews until you cancel it there; refunds follow the store’s rules. When Premium ends, your items stay yours to see, edit and back up.',
      },
      availability: {
        title: 'Availability',
        text: 'The service can be interrupted, and an alert can arrive late or not at all. Keep a backup of your own. Nothing here limits your rights as a consumer.',
      },
    },
    about: {
      version: 'Version {{version}}',
      description: 'What your gold would sell for, and what you have gained.',
      disclaimer: 'No ads, and no data sold. Zecchino gives no financial or tax advice.',
      creditsSection: 'Credits',
      credits: {
        coins: {
          title: 'Coins and bars',
          text: 'Compiled from coin catalogues and dealers’ pages. Bullion coins carry their nominal fine weight.',
        },
        cityNames: { title: 'Italian municipalities', text: 'ISTAT, 2020. CC BY 3.0 IT.' },
        coordinates: {
          title: 'City coordinates and names',
          text: 'GeoNames. CC BY 4.0.',
        },
        dealers: {
          title: 'Dealers',
          text: 'Addresses stated on dealers’ own sites. Check before you visit.',
        },
        referencePrices: {
          title: 'Past prices used to check imports',
          text: 'World Bank (CC BY 4.0), with rates from the ECB and the Federal Reserve Board.',
        },
        design: {
          title: 'Typeface and icons',
          text: 'Poppins, SIL Open Font License 1.1. Material Design Icons, Apache 2.0.',
        },
      },
    },
  },
};

export const errors = {
  invalidCredentials: 'Account not found, or the password is wrong.',
  wrongPassword: 'This password is not correct.',
  invalidEmail: 'Enter an e-mail address, such as name@example.com.',
  emailInUse: 'This e-mail already has an account. Go back and sign in.',
  weakPassword: 'Use at least 8 characters.',
  passwordUnchanged: 'Choose a password different from the current one.',
  keywordMismatch: 'Type DELETE in capital letters.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
  signedOut: 'Please sign in again.',
  sessionRevoked: 'Your session has ended. Please sign in again.',
  secondFactorRequired: 'Sign in again and enter your code.',
  accountDeleted: 'Account not found. It has been deleted.',
  codeIncorrect_one: 'Wrong code. {{count}} attempt left.',
  codeIncorrect_other: 'Wrong code. {{count}} attempts left.',
  codeExpired: 'This code is no longer valid. Use a new one.',
  codeBlocked_one: 'Too many wrong codes. Try again in {{count}} minute.',
  codeBlocked_other: 'Too many wrong codes. Try again in {{count}} minutes.',
  codeResendThrottled: 'We sent you a code a moment ago. Use that one, or ask for a new one.',
  mailFailed: 'We couldn’t send the e-mail. Try sending a new code.',
};
