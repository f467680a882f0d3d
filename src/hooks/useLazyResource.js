import { useEffect, useState } from 'react';

/**
 * Returns the result of `loadResource`, a module-level function that imports bundled data, or null
 * until it has loaded. A failure is a defect of the build, so it goes to the error boundary.
 */
export function useLazyResource(loadResource) {
  const [state, setState] = useState({ resource: null });
  useEffect(() => {
    loadResource().then(
      (resource) => setState({ resource }),
      (error) => setState({ error }),
    );
  }, [loadResource]);
  if (state.error) {
    throw state.error;
  }
  return state.resource;
}
