import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../Button/TextButton.js';
import { Row } from '../Layout/Layout.js';

export function LegalLinks({ routeNames }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xl" justify="center">
      {routeNames.map((routeName) => (
        <TextButton
          key={routeName}
          label={t(`legal.titles.${routeName}`)}
          variant="caption"
          weight="medium"
          color="textMuted"
          onPress={() => navigation.navigate(routeName)}
          style={{ flexShrink: 1 }}
        />
      ))}
    </Row>
  );
}
