import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { markNotificationsRead } from '../services/notifications/alertActions.js';
import { selectNewestUnreadNotification, selectNotifications } from '../store/alertSelectors.js';
import { selectIsForeground, selectIsOnline } from '../store/deviceSlice.js';
import { useServiceAction } from './useServices.js';

/** Returns the recent notifications, newest first. */
export function useNotifications() {
  return useSelector(selectNotifications);
}

export function useHasUnreadNotifications() {
  return useSelector((state) => selectNewestUnreadNotification(state) !== null);
}

/** Marks the notifications as read, on every device, while the calling screen is visible. */
export function useMarkNotificationsRead() {
  const markRead = useServiceAction(markNotificationsRead);
  const newestCreatedAt = useSelector(selectNewestUnreadNotification)?.createdAt;
  const isFocused = useIsFocused();
  const isReachable = useSelector((state) => selectIsForeground(state) && selectIsOnline(state));

  useEffect(() => {
    if (newestCreatedAt && isFocused && isReachable) {
      markRead(newestCreatedAt);
    }
  }, [newestCreatedAt, isFocused, isReachable, markRead]);
}
