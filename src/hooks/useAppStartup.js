import { useEffect, useState } from 'react';
import { startApp } from '../services/startApp.js';

/** Runs the app's background tasks while mounted. Returns whether local state is loaded. */
export function useAppStartup(services) {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const startup = startApp(services);
    startup.then(() => setIsStarted(true));
    return () => {
      startup.then((stopApp) => stopApp());
    };
  }, [services]);
  return isStarted;
}
