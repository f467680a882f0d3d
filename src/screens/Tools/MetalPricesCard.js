import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { METALS } from '../../../core/prices/quotes.js';
import { AppText } from '../../components/AppText/AppText.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLatestRatio } from '../../hooks/useGoldSilverRatio.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useMetalPrice, useQuoteStatus, useRangePoints } from '../../hooks/usePrices.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useTheme } from '../../theme/theme.js';
import { getGainColor } from '../../theme/tones.js';
import { Sparkline } from './Sparkline.js';
import { useStyles } from './styles.js';

export function MetalPricesCard() {
  const { openRoute } = useRouteAccess();
  if (useQuoteStatus('gold').status === 'loading') {
    return <MetalPricesSkeleton />;
  }
  return (
    <ListCard>
      {METALS.map((metal) => (
        <MetalRow key={metal} metal={metal} onPress={() => openRoute('MetalDetail', { metal })} />
      ))}
      <RatioRow onPress={() => openRoute('GoldSilverRatio')} />
    </ListCard>
  );
}

/** Returns `{ dayChange, perGram, perOunce }`. Without a quote, `perOunce` says so. */
function usePriceTexts(price) {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  if (!price) {
    return { dayChange: null, perGram: null, perOunce: t('tools.noPrice') };
  }
  const { dayChangePct, eurPerGram, usdPerOz } = price;
  return {
    dayChange:
      dayChangePct === null
        ? null
        : formatPercent(dayChangePct, { fractionDigits: 2, isSigned: true }),
    perGram: `${formatPrice(eurPerGram, 'EUR')}/g`,
    perOunce: `${formatPrice(usdPerOz, 'USD')}/oz`,
  };
}

function MetalRow({ metal, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const sparklineWidth = useIsCompactLayout() ? 44 : 80;
  const price = useMetalPrice(metal);
  const points = useRangePoints(metal, '1D');
  const { dayChange, perGram, perOunce } = usePriceTexts(price);
  const name = t(`common.series.${metal}`);

  return (
    <Touchable
      aria-label={[name, dayChange, perGram, perOunce].filter(Boolean).join(' ')}
      onPress={onPress}
      style={styles.metalRow}
    >
      <Column isFlexible>
        <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit>
          {name}
        </AppText>
        {dayChange && (
          <AppText variant="caption" weight="medium" color={getGainColor(price.dayChangePct)}>
            {dayChange}
          </AppText>
        )}
      </Column>
      <Sparkline points={points} color={colors.series[metal]} width={sparklineWidth} height={26} />
      <Column isFlexible align="flex-end">
        {perGram && (
          <AppText variant="row" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
            {perGram}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {perOunce}
        </AppText>
      </Column>
    </Touchable>
  );
}

function RatioRow({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const ratio = useLatestRatio();
  const ratioText = ratio ? formatNumber(ratio, 1, 1) : '–';
  return (
    <Touchable
      aria-label={`${t('goldSilverRatio.title')} ${ratioText}`}
      onPress={onPress}
      style={styles.ratioRow}
    >
      <AppText color="textMuted" style={styles.flexible}>
        {t('goldSilverRatio.title')}
      </AppText>
      <AppText variant="row" weight="semibold" color={ratio ? 'text' : 'textMuted'}>
        {ratioText}
      </AppText>
      <Icon name="chevron-right" size={18} color="textMuted" />
    </Touchable>
  );
}

function MetalPricesSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('tools.pricesLoading')}>
      <ListCard>
        {METALS.map((metal) => (
          <View key={metal} style={styles.metalRow}>
            <Column isFlexible gap="sm">
              <Skeleton width={72} />
              <Skeleton width={44} height={10} />
            </Column>
            <Column gap="sm" align="flex-end">
              <Skeleton width={80} />
              <Skeleton width={64} height={10} />
            </Column>
          </View>
        ))}
        <View style={styles.ratioRow}>
          <Skeleton width={120} />
        </View>
      </ListCard>
    </View>
  );
}
