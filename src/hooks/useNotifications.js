import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { markNotificationsRead } from '../services/notifications/alertActions.js';
import { selectNewestUnreadNotification, selectNotifications } from '../store/alertSelectors.js';
import { selectIsForeground, selectIsOnline } from '../store/deviceSlice.js';
import { selectIsLocked } from '../store/lockSlice.js';
import { useServiceAction } from './useServices.js';

/** Returns the recent notifications, newest first. */
export function useNotifications() {
  return useSelector(selectNotifications);
}

export function useHasUnreadNotifications() {
  return useSelector((state) => selectNewestUnreadNotification(state) !== null);
}

function selectCanMarkRead(state) {
  return selectIsForeground(state) && selectIsOnline(state) && !selectIsLocked(state);
}

/** Marks the notifications as read, on every device, while the calling screen is visible. */
export function useMarkNotificationsRead() {
  const markRead = useServiceAction(markNotificationsRead);
  const newestCreatedAt = useSelector(selectNewestUnreadNotification)?.createdAt;
  const isFocused = useIsFocused();
  const canMarkRead = useSelector(selectCanMarkRead);

  useEffect(() => {
    if (newestCreatedAt && isFocused && canMarkRead) {
      markRead(newestCreatedAt);
    }
  }, [newestCreatedAt, isFocused, canMarkRead, markRead]);
}
