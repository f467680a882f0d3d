import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Badge } from '../../components/Badge/Badge.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { CheckMark } from '../../components/Toggle/CheckMark.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useServices } from '../../hooks/useServices.js';
import { useStyles } from './styles.js';

export function OfferOption({ offer, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics, locale } = useServices();
  const { billingPeriod, displayPrice, currencyCode, savingPct } = offer;
  const pricePerMonth = offer.pricePerMonth.toLocaleString(locale.getLanguageTag(), {
    style: 'currency',
    currency: currencyCode,
  });

  function handlePress() {
    haptics.playSelection();
    onSelect(offer.productId);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.offer, isSelected && styles.selectedOffer]}
    >
      <CheckMark isChecked={isSelected} />
      <Column isFlexible>
        <Row canWrap>
          <AppText variant="row" weight="semibold">
            {t(`plan.billingPeriods.${billingPeriod}`)}
          </AppText>
          {savingPct > 0 && <Badge label={t('paywall.saving', { savingPct })} tone="warning" />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {t(`paywall.offers.${billingPeriod}.description`, { pricePerMonth })}
        </AppText>
      </Column>
      <AppText variant="heading">{displayPrice}</AppText>
    </Touchable>
  );
}
