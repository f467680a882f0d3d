import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { RADIUS } from '../../theme/tokens.js';
import { OfferOption } from './OfferOption.js';
import { OFFER_HEIGHT } from './styles.js';

/** `catalog` is the result of useOffers. */
export function OfferList({ catalog, isOnTrial }) {
  const { t } = useTranslation();
  const { status, offers, selectedOffer, selectProduct, storeName } = catalog;
  if (status === 'loading') {
    return <OfferSkeleton />;
  }
  if (status === 'failed') {
    return <StoreUnreachable storeName={storeName} />;
  }

  const renewalTerms = t(`paywall.offers.${selectedOffer.billingPeriod}.terms`, {
    price: selectedOffer.displayPrice,
    store: storeName,
  });
  return (
    <Column gap="md">
      <Column role="radiogroup" gap="sm">
        {offers.map((offer) => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={selectProduct}
          />
        ))}
      </Column>
      <AppText variant="caption" color="textMuted" align="center">
        {isOnTrial ? `${t('paywall.startsToday')} ${renewalTerms}` : renewalTerms}
      </AppText>
    </Column>
  );
}

function OfferSkeleton() {
  const { t } = useTranslation();
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('paywall.loadingPrices')}>
      <Skeleton height={OFFER_HEIGHT} radius={RADIUS.card} />
      <Skeleton height={OFFER_HEIGHT} radius={RADIUS.card} />
    </Column>
  );
}

function StoreUnreachable({ storeName }) {
  const { t } = useTranslation();
  return (
    <Card gap="xs" align="center">
      <Icon name="store-off-outline" size={28} />
      <AppText variant="row" weight="semibold" align="center">
        {t('paywall.storeUnreachable.title', { store: storeName })}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {t('paywall.storeUnreachable.message')}
      </AppText>
    </Card>
  );
}
