import type { Translate } from '../types/language';
import type { Period } from '../types/venue';
import { formatDate, formatMinutes, formatWeekday } from './formatTime';
import { isAllDay, type OpenStatus } from './hours';
import { minutesOf } from './time';

function formatClose(t: Translate, minutes: number): string {
  return minutes % (24 * 60) === 0 ? t('hours.midnight') : formatMinutes(t, minutes);
}

export function formatPeriod(t: Translate, period: Period): string {
  if (isAllDay(period)) return t('hours.allDay');
  return `${formatMinutes(t, minutesOf(period.open))} – ${formatClose(t, minutesOf(period.close))}`;
}

/** "Open until 9 pm", "Closes soon, at 6 pm", "Closed, opens Tue 10 am". */
export function formatOpenStatus(t: Translate, status: OpenStatus): string {
  if ('until' in status) return t(`hours.${status.state}`, { time: formatClose(t, status.until) });
  if (status.state !== 'closed' || !status.opens) return t(`hours.${status.state}`);

  const { day, minutes } = status.opens;
  const time = formatMinutes(t, minutes);
  if (day.daysAhead === 0) return t('hours.opensToday', { time });
  const when = day.daysAhead < 7 ? formatWeekday(t, day.weekday, 'short') : formatDate(t, day.date);
  return t('hours.opensLater', { day: when, time });
}
