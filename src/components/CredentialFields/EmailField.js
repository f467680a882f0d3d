import { useTranslation } from 'react-i18next';
import { TextField } from '../Field/TextField.js';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
