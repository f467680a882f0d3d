import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText.js';
import { IconButton } from '../Button/IconButton.js';
import { useStyles } from './styles.js';

/** `isModal` shows a close button in place of the back arrow. `onBack` defaults to going back. */
export function ScreenHeader({ title, isModal = false, trailing, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.headerTrailing}>{trailing}</View>
    </View>
  );
}
