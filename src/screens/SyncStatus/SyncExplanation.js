import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card/ListCard.js';
import { Column } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useStyles } from './styles.js';

const ICONS_BY_TOPIC = {
  offline: 'airplane',
  devices: 'cellphone-link',
  encryption: 'shield-lock-outline',
};

export function SyncExplanation() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.section}>
      <SectionTitle>{t('sync.explanation.title')}</SectionTitle>
      <ListCard>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`sync.explanation.${topic}.title`)}
            subtitle={t(`sync.explanation.${topic}.message`)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
