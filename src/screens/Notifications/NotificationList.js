import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../core/dates/calendarDate.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRelativeDay } from '../../hooks/useRelativeDay.js';
import { NotificationRow } from './NotificationRow.js';

/** One card for each day. A notification that was unread stays marked as new until the list closes. */
export function NotificationList({ notifications }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const getRelativeDay = useRelativeDay();
  const [initiallyReadIds] = useState(
    () => new Set(notifications.filter(({ readAt }) => readAt !== null).map(({ id }) => id)),
  );

  function formatDay(timeMs) {
    const day = getRelativeDay(timeMs);
    return day === 'earlier' ? formatInstant(timeMs, 'dayLongMonth') : t(`notifications.${day}`);
  }

  return groupByDate(notifications).map(([date, dayNotifications]) => (
    <Fragment key={date}>
      <SectionTitle>{formatDay(dayNotifications[0].createdAt)}</SectionTitle>
      <ListCard>
        {dayNotifications.map((notification) => (
          <NotificationRow
            key={notification.id}
            notification={notification}
            isNew={!initiallyReadIds.has(notification.id)}
          />
        ))}
      </ListCard>
    </Fragment>
  ));
}

function groupByDate(notifications) {
  const notificationsByDate = {};
  for (const notification of notifications) {
    (notificationsByDate[getLocalDate(notification.createdAt)] ??= []).push(notification);
  }
  return Object.entries(notificationsByDate);
}
