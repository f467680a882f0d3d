const TIME_ZONE_NAME_PATTERN = /^[A-Za-z0-9_+/-]{1,64}$/;

/** Returns whether `value` names an IANA time zone that this runtime knows. */
export function isTimeZone(value) {
  if (typeof value !== 'string' || !TIME_ZONE_NAME_PATTERN.test(value)) {
    return false;
  }
  try {
    new Intl.DateTimeFormat('en', { timeZone: value });
    return true;
  } catch {
    return false;
  }
}
