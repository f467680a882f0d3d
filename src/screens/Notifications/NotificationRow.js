import { useTranslation } from 'react-i18next';
import { getNotificationLink } from '../../../core/notifications/notification.js';
import { formatNotification } from '../../../core/notifications/notificationText.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { parseLink } from '../../navigation/links.js';

const APPEARANCES = {
  above: { icon: 'trending-up', tone: 'neutral' },
  below: { icon: 'trending-down', tone: 'neutral' },
  profit: { icon: 'chart-line-variant', tone: 'success' },
  trialEnding: { icon: 'timer-sand', tone: 'warning' },
};

export function NotificationRow({ notification, isNew }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const { openRoute } = useRouteAccess();
  const { title, body } = formatNotification(formatters, notification);
  const { icon, tone } = APPEARANCES[notification.details.direction ?? notification.kind];
  const time = formatters.formatInstant(notification.createdAt, 'time');

  function openLink() {
    const { name, params } = parseLink(getNotificationLink(notification));
    openRoute(name, params);
  }

  return (
    <ListRow
      icon={!isCompact && icon}
      tone={tone}
      title={title}
      subtitle={body}
      aria-label={[isNew && t('notifications.new'), title, time, body].filter(Boolean).join(', ')}
      trailing={
        <Column align="flex-end" gap="xs">
          <AppText
            variant="caption"
            color={isNew ? 'primary' : 'textMuted'}
            weight={isNew ? 'semibold' : 'regular'}
          >
            {time}
          </AppText>
          {isNew && <Icon name="circle" size={10} />}
        </Column>
      }
      onPress={openLink}
    />
  );
}
