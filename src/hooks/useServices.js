import { createContext, useCallback, useContext } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

/** Binds a function that takes `services` as its first parameter. */
export function useServiceAction(action) {
  const services = useServices();
  return useCallback((...parameters) => action(services, ...parameters), [action, services]);
}
