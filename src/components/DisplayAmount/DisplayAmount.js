import { useState } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters.js';
import { TEXT_VARIANTS } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { Skeleton } from '../Skeleton/Skeleton.js';

const FRACTION_SCALE = TEXT_VARIANTS.amount.fontSize / TEXT_VARIANTS.display.fontSize;
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;

/** A screen's leading amount, with dimmed cents. It shrinks to fit; a null `cents` is a skeleton. */
export function DisplayAmount({ cents, formatCents }) {
  const { formatMoney, decimalSeparator } = useFormatters();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  if (cents === null) {
    return <Skeleton width={190} height={36} style={{ marginVertical: 6 }} />;
  }

  const text = (formatCents ?? formatMoney)(cents);
  const [wholePart] = text.split(decimalSeparator);
  const fractionPart = text.slice(wholePart.length);
  const widthEm =
    (wholePart.length + fractionPart.length * FRACTION_SCALE) * AVERAGE_CHARACTER_WIDTH_EM;
  const fontSize = Math.min(TEXT_VARIANTS.display.fontSize, Math.floor(availableWidth / widthEm));

  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width || Infinity)}>
      <AppText variant="display" allowFontScaling={false} style={{ fontSize }}>
        {wholePart}
        <AppText
          variant="display"
          color="textMuted"
          allowFontScaling={false}
          style={{ fontSize: fontSize * FRACTION_SCALE }}
        >
          {fractionPart}
        </AppText>
      </AppText>
    </View>
  );
}
