import { useTranslation } from 'react-i18next';
import { DISPLAY_CURRENCIES } from '../../../core/money/currencies.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useLanguagePreference, usePreference } from '../../hooks/usePreferences.js';
import { useSettings } from '../../hooks/useSettings.js';

export function CurrencyRow() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const isLoaded = useIsPortfolioLoaded();
  const currencyChange = useAsyncAction((currency) => updateSettings({ currency }));
  const options = DISPLAY_CURRENCIES.map((value) => ({
    value,
    label: t(`common.currencies.${value}`),
  }));
  return (
    <OptionRow
      icon="currency-eur"
      title={t('settings.currency')}
      options={options}
      value={isLoaded ? settings.currency : null}
      onSelect={currencyChange.run}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const [language, changeLanguage] = useLanguagePreference();
  const languageChange = useAsyncAction(changeLanguage);
  const options = [
    { value: 'system', label: t('settings.systemDefault') },
    { value: 'it', label: 'Italiano' },
    { value: 'en', label: 'English' },
  ];
  return (
    <OptionRow
      icon="translate"
      title={t('settings.language')}
      options={options}
      value={language}
      onSelect={languageChange.run}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  const [themeMode, setThemeMode] = usePreference('themeMode');
  const options = [
    { value: 'system', label: t('settings.systemDefault') },
    { value: 'light', label: t('settings.themes.light') },
    { value: 'dark', label: t('settings.themes.dark') },
  ];
  return (
    <OptionRow
      icon="theme-light-dark"
      title={t('settings.theme')}
      options={options}
      value={themeMode}
      onSelect={setThemeMode}
    />
  );
}

function OptionRow({ icon, title, options, value, onSelect }) {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </>
  );
}
