import { collectErrors, validatePositiveNumber } from '../items/fieldValidators.js';
import { METALS } from '../prices/quotes.js';

export const ALERT_DIRECTIONS = ['above', 'below'];
export const ALERT_UNITS = ['eur_g', 'usd_oz'];
export const MAX_ALERT_COUNT = 50;

const ALERT_STATES = ['armed', 'fired', 'disabled'];
const MAX_THRESHOLD = 1_000_000;

/** Returns an error code for each invalid field. `state` and `lastFiredAt` are optional. */
export function validatePriceAlert(fields) {
  const { metal, direction, unit, threshold, state = 'armed', lastFiredAt = null } = fields;
  const isFireTimeValid = lastFiredAt === null ? state !== 'fired' : isEpochTime(lastFiredAt);
  return collectErrors({
    metal: !METALS.includes(metal) && 'invalid',
    direction: !ALERT_DIRECTIONS.includes(direction) && 'invalid',
    unit: !ALERT_UNITS.includes(unit) && 'invalid',
    threshold: validatePositiveNumber(threshold, MAX_THRESHOLD),
    state: !ALERT_STATES.includes(state) && 'invalid',
    lastFiredAt: !isFireTimeValid && 'invalid',
  });
}

/**
 * Builds a complete alert record from valid `fields`. The price job applies a tick only to alerts
 * whose `updatedAt` is not later than the tick, so `createdAt` must be the server's current time.
 */
export function createPriceAlert({ id, userId, fields, createdAt }) {
  const { metal, direction, unit, threshold, state = 'armed', lastFiredAt = null } = fields;
  return {
    id,
    userId,
    metal,
    direction,
    unit,
    threshold,
    state,
    lastFiredAt,
    createdAt,
    updatedAt: createdAt,
  };
}

function isEpochTime(value) {
  return Number.isInteger(value) && new Date(value).getTime() >= 0;
}
