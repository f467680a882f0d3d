import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAlertActions } from '../../hooks/usePriceAlerts.js';

/** `state` is the requested one until the server's next version of `alert` arrives or the call fails. */
export function useAlertState(alert) {
  const { setAlertState } = useAlertActions();
  const [request, setRequest] = useState(null);
  const { run, error } = useAsyncAction(async (state) => {
    setRequest({ state, previousUpdatedAt: alert.updatedAt });
    await setAlertState(alert.id, state);
  });
  const isPending = !error && request?.previousUpdatedAt === alert.updatedAt;
  return { state: isPending ? request.state : alert.state, changeState: run };
}
