import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parseLink } from '../navigation/links.js';
import { linkOpened, selectPendingUrl } from '../store/deviceSlice.js';
import { selectIsLocked } from '../store/lockSlice.js';
import { selectIsPortfolioLoaded } from '../store/replicaSlice.js';
import { useRouteAccess } from './useRouteAccess.js';

function selectOpenableUrl(state) {
  return selectIsPortfolioLoaded(state) && !selectIsLocked(state) ? selectPendingUrl(state) : null;
}

/** Opens the link from a widget or notification once the portfolio is loaded and unlocked. */
export function usePendingLink(isNavigationReady) {
  const dispatch = useDispatch();
  const url = useSelector(selectOpenableUrl);
  const { openRoute } = useRouteAccess();

  const openUrl = useEffectEvent(() => {
    dispatch(linkOpened());
    const route = parseLink(url);
    if (route) {
      openRoute(route.name, route.params);
    }
  });

  useEffect(() => {
    if (url && isNavigationReady) {
      openUrl();
    }
  }, [url, isNavigationReady]);
}
