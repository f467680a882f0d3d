export const TRANSACTION_CURRENCIES = ['EUR', 'USD', 'ITL'];
export const DISPLAY_CURRENCIES = ['EUR', 'USD'];

/** Units per euro of the currencies whose rate never changes. USD needs the rate of its date. */
export const FIXED_UNITS_PER_EUR = { EUR: 1, ITL: 1936.27 };

const LAST_LIRA_DATE = '2002-02-28';

export function isCurrencyValidOnDate(currency, date) {
  return currency !== 'ITL' || date <= LAST_LIRA_DATE;
}
