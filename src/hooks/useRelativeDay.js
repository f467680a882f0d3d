import { countDaysBetween, getLocalDate } from '../../core/dates/calendarDate.js';
import { useToday } from './useDevice.js';

/** Returns a function from an instant to 'today', 'yesterday' or 'earlier'. */
export function useRelativeDay() {
  const today = useToday();
  return (timeMs) =>
    ['today', 'yesterday'][countDaysBetween(getLocalDate(timeMs), today)] ?? 'earlier';
}
