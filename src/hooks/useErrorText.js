import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function from an error, or an error code, to the user's words. No error gives undefined. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback(
    (errorOrCode, details) => {
      if (!errorOrCode) {
        return undefined;
      }
      const code = typeof errorOrCode === 'string' ? errorOrCode : errorOrCode.code;
      return t([`errors.${code}`, 'errors.unknown'], { ...errorOrCode.details, ...details });
    },
    [t],
  );
}
