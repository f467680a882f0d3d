import { useEffect, useState } from 'react';
import { getAreaSearchUrl, getDirectionsUrl } from '../../core/dealers/mapUrls.js';
import { loadDealerDirectory } from '../services/dealers/dealerDirectory.js';
import { locateDevice } from '../services/dealers/locateDevice.js';
import { useLazyResource } from './useLazyResource.js';
import { useOpenUrl } from './useOpenUrl.js';
import { useServices } from './useServices.js';

const LOCATING_STATE = { status: 'locating', position: null };

/** Returns `{ collectedOn, dealers, cityRows }`, or null while it loads. */
export function useDealerDirectory() {
  return useLazyResource(loadDealerDirectory);
}

/** Returns the result of locateDevice, or the status 'locating', and `requestPosition`. */
export function useDevicePosition() {
  const services = useServices();
  const [state, setState] = useState(LOCATING_STATE);
  const isDenied = state.status === 'denied';

  useEffect(() => {
    locateDevice(services, { canPrompt: false }).then(setState);
  }, [services]);

  // The user may come back from the system settings with the permission granted.
  useEffect(() => {
    if (!isDenied) {
      return undefined;
    }
    return services.appState.observeStatus((appStatus) => {
      if (appStatus === 'active') {
        locateDevice(services, { canPrompt: false }).then(setState);
      }
    });
  }, [services, isDenied]);

  async function requestPosition() {
    setState(LOCATING_STATE);
    setState(await locateDevice(services, { canPrompt: true }));
  }

  return { ...state, requestPosition };
}

/** `PinMap` is null where Google's map has no API key, because it would crash the app. */
export function useMaps() {
  const { build, maps } = useServices();
  const openUrl = useOpenUrl();
  const canShowMap =
    maps.provider === 'apple' || Boolean(build.settings.GOOGLE_MAPS_ANDROID_API_KEY);
  return {
    PinMap: canShowMap ? maps.PinMap : null,
    openDirections: (dealer) => openUrl(getDirectionsUrl(maps.provider, dealer)),
    openAreaSearch: (search) => openUrl(getAreaSearchUrl(maps.provider, search)),
  };
}
