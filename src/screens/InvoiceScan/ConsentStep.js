import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { Screen } from '../../components/Screen/Screen.js';

const ICONS_BY_POINT = {
  sent: 'cloud-upload-outline',
  notKept: 'shield-check-outline',
  reviewed: 'playlist-check',
};

export function ConsentStep({ onAgree }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button label={t('invoiceScan.consent.agree')} onPress={onAgree} />
      <TextButton label={t('invoiceScan.consent.decline')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title={t('invoiceScan.title')} footer={footer}>
      <EmptyState
        icon="line-scan"
        title={t('invoiceScan.consent.title')}
        message={t('invoiceScan.consent.message')}
      />
      <ListCard>
        {Object.entries(ICONS_BY_POINT).map(([point, icon]) => (
          <ListRow
            key={point}
            icon={icon}
            title={t(`invoiceScan.consent.${point}.title`)}
            subtitle={t(`invoiceScan.consent.${point}.subtitle`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
