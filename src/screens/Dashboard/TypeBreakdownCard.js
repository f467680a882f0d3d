import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Pie, PolarChart } from 'victory-native';
import { calculateTypeBreakdown, findSliceAtOffset } from '../../../core/charts/typeBreakdown.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useOpenItemList } from '../../hooks/useOpenItemList.js';
import { useActiveItems } from '../../hooks/usePortfolio.js';
import { useTheme } from '../../theme/theme.js';
import { DONUT_SIZE, styles } from './styles.js';

const DONUT_DIMENSIONS = { width: DONUT_SIZE, height: DONUT_SIZE };

export const TypeBreakdownCard = memo(function TypeBreakdownCard({ fineGoldGrams }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const openItemList = useOpenItemList();
  const items = useActiveItems();
  const slices = useMemo(
    () =>
      calculateTypeBreakdown(items).map((slice) => ({
        ...slice,
        color: colors.typeGroups[slice.group],
        label: t(`common.typeGroups.${slice.group}`),
        shareText: formatPercent(slice.sharePct, { fractionDigits: slice.sharePct < 1 ? 1 : 0 }),
      })),
    [items, colors, t, formatPercent],
  );
  const openSlice = (slice) => openItemList({ typeGroup: slice.group });

  return (
    <Card gap="sm">
      <AppText role="heading" variant="heading">
        {t('dashboard.byType')}
      </AppText>
      <Row canWrap gap="gutter" justify="center" style={styles.compactRows}>
        <Donut slices={slices} fineGoldGrams={fineGoldGrams} onPressSlice={openSlice} />
        <View style={styles.legend}>
          {slices.map((slice) => (
            <Touchable key={slice.group} onPress={() => openSlice(slice)} style={styles.legendRow}>
              <View style={[styles.legendDot, { backgroundColor: slice.color }]} />
              <AppText style={styles.flexible}>{slice.label}</AppText>
              <AppText weight="semibold">{slice.shareText}</AppText>
            </Touchable>
          ))}
        </View>
      </Row>
    </Card>
  );
});

function Donut({ slices, fineGoldGrams, onPressSlice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHeldGrams } = useFormatters();
  const shares = slices.map(({ label, shareText }) => `${label} ${shareText}`).join(', ');
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      onPressSlice(
        findSliceAtOffset(slices, { offsetX: x - DONUT_SIZE / 2, offsetY: y - DONUT_SIZE / 2 }),
      ),
    );

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={t('dashboard.byTypeSummary', { shares })}
        collapsable={false}
        style={styles.donut}
      >
        <View style={styles.donutLayer}>
          <PolarChart
            data={slices}
            labelKey="label"
            valueKey="sharePct"
            colorKey="color"
            explicitSize={DONUT_DIMENSIONS}
          >
            <Pie.Chart innerRadius="74%" startAngle={-90}>
              {() => (
                <>
                  <Pie.Slice />
                  {slices.length > 1 && (
                    <Pie.SliceAngularInset
                      angularInset={{ angularStrokeWidth: 2, angularStrokeColor: colors.surface }}
                    />
                  )}
                </>
              )}
            </Pie.Chart>
          </PolarChart>
        </View>
        <Column align="center" justify="center" style={styles.donutLayer}>
          <AppText variant="heading" allowFontScaling={false}>
            {formatHeldGrams(fineGoldGrams, fineGoldGrams < 1000 ? 1 : 0)}
          </AppText>
          <AppText variant="caption" color="textMuted" allowFontScaling={false}>
            {t('dashboard.fineGoldCaption')}
          </AppText>
        </Column>
      </View>
    </GestureDetector>
  );
}
