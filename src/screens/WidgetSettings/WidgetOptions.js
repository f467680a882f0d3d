import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl.js';
import { ToggleRow } from '../../components/Toggle/ToggleRow.js';
import { usePreference } from '../../hooks/usePreferences.js';

const VALUE_KINDS = ['market', 'sale'];

export function WidgetOptions() {
  const { t } = useTranslation();
  const [valueKind, setValueKind] = usePreference('widgetValueKind');
  const [isHiddenInWidget, setIsHiddenInWidget] = usePreference('areWidgetAmountsHidden');
  const [isHiddenEverywhere] = usePreference('areAmountsHidden');
  return (
    <>
      <SectionTitle>{t('widget.valueKindTitle')}</SectionTitle>
      <Card gap="sm">
        <SegmentedControl
          label={t('widget.valueKindTitle')}
          options={VALUE_KINDS.map((value) => ({ value, label: t(`widget.valueKinds.${value}`) }))}
          value={valueKind}
          onChange={setValueKind}
        />
        <AppText variant="caption" color="textMuted">
          {t(`widget.valueKindNotes.${valueKind}`)}
        </AppText>
      </Card>
      <ListCard>
        <ToggleRow
          icon="eye-off-outline"
          title={t('widget.hideAmounts')}
          subtitle={t(
            isHiddenEverywhere ? 'widget.hiddenEverywhereNote' : 'widget.hideAmountsNote',
          )}
          value={isHiddenEverywhere || isHiddenInWidget}
          isDisabled={isHiddenEverywhere}
          onChange={setIsHiddenInWidget}
        />
      </ListCard>
    </>
  );
}
