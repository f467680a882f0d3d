import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Hero } from '../../components/Hero/Hero.js';
import { Icon } from '../../components/Icon/Icon.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { useWidgetDisplay } from '../../hooks/useWidget.js';
import { PriceLine } from './PriceLine.js';
import { useStyles } from './styles.js';

const ICONS_BY_STATE = { locked: 'lock', signedOut: 'account-outline' };
const VALUE_FONT_SIZE = 24;

// The number of characters that fit at VALUE_FONT_SIZE. A longer value shrinks in proportion.
const FULL_SIZE_VALUE_LENGTHS = { small: 8.5, medium: 10 };

/** Draws the published value as the native widget of `size`, 'small' or 'medium', does. */
export function WidgetPreview({ size }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const display = useWidgetDisplay(size);
  const frameStyle = [styles.widget, styles[size]];

  if (!display) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={frameStyle}>
        <Skeleton height="100%" />
      </View>
    );
  }
  const label = t(`widget.previewLabels.${size}`, { summary: display.accessibilityLabel });
  return (
    <Hero accessible role="img" aria-label={label} style={frameStyle}>
      <Row align="stretch" style={styles.widgetContent}>
        <Column isFlexible>
          <Row>
            <ItemArt group="logo" size={18} />
            <WidgetText>Zecchino</WidgetText>
          </Row>
          {display.portfolio ? (
            <Figures display={display} size={size} />
          ) : (
            <Message display={display} />
          )}
        </Column>
        {display.chart && (
          <Column gap="xs" style={styles.chart}>
            <WidgetText align="right" style={styles.chartTitle}>
              {display.chart.titleText}
            </WidgetText>
            <PriceLine heights={display.chart.heights} />
          </Column>
        )}
      </Row>
    </Hero>
  );
}

function Figures({ display: { portfolio, quote }, size }) {
  const styles = useStyles();
  const valueScale = Math.min(1, FULL_SIZE_VALUE_LENGTHS[size] / portfolio.valueText.length);
  const isNeutral = portfolio.tone === 'neutral';
  return (
    <Column isFlexible justify="space-between">
      <View>
        <WidgetText
          variant="title"
          color="text"
          style={[styles.widgetValue, { fontSize: VALUE_FONT_SIZE * valueScale }]}
        >
          {portfolio.valueText}
        </WidgetText>
        <WidgetText
          color={isNeutral ? 'textMuted' : portfolio.tone}
          weight={isNeutral ? 'regular' : 'semibold'}
        >
          {portfolio.captionText}
        </WidgetText>
      </View>
      {quote && (
        <View>
          <WidgetText variant="body" weight="semibold" color="primary">
            {quote.priceText}
          </WidgetText>
          <WidgetText>{quote.footerText}</WidgetText>
        </View>
      )}
    </Column>
  );
}

function Message({ display }) {
  return (
    <Column isFlexible gap="sm" justify="center">
      <Icon name={ICONS_BY_STATE[display.state] ?? 'refresh'} size={24} />
      <WidgetText variant="body" weight="semibold" color="text" numberOfLines={3}>
        {display.messageText}
      </WidgetText>
    </Column>
  );
}

/** A widget's frame is fixed, so its text shrinks to fit and ignores the system's text size. */
function WidgetText(textProps) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      {...textProps}
    />
  );
}
