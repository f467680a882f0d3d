import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon.js';
import { FieldButton } from './FieldButton.js';
import { TextField } from './TextField.js';
import { useStyles } from './styles.js';

export function SearchField({ placeholder, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      numberOfLines={1}
      leading={
        <View style={styles.searchIcon}>
          <Icon name="magnify" color="textMuted" />
        </View>
      }
      trailing={
        value !== '' && (
          <FieldButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
