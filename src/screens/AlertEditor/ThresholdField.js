import { useTranslation } from 'react-i18next';
import { calculateDistancePct, isPastThreshold } from '../../../core/alerts/alertPrices.js';
import { ALERT_UNITS } from '../../../core/alerts/priceAlert.js';
import { Banner } from '../../components/Banner/Banner.js';
import { DecimalField } from '../../components/Field/DecimalField.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMarketPrice } from '../../hooks/usePriceAlerts.js';

/** The threshold and its unit, with how it relates to the current price. */
export function ThresholdField({ form }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const getErrorText = useErrorText();
  const unitSheet = useDisclosure();
  const { fields } = form;
  const price = useMarketPrice(fields);
  const isComparable = price !== null && fields.threshold > 0;
  const distance =
    isComparable &&
    formatPercent(calculateDistancePct(fields.threshold, price), { isSigned: true });

  return (
    <>
      <DecimalField
        label={t('alertEditor.threshold')}
        value={form.thresholdText}
        unit={t(`alertEditor.units.${fields.unit}.symbol`)}
        unitLabel={t('alertEditor.unit')}
        error={getErrorText(form.thresholdErrorCode)}
        hint={isComparable && t('alertEditor.distance', { distance })}
        onChangeText={form.setThresholdText}
        onPressUnit={unitSheet.open}
      />
      {isComparable && isPastThreshold(fields, price) && (
        <Banner message={t(`alertEditor.past.${fields.direction}`)} />
      )}
      <OptionSheet
        isOpen={unitSheet.isOpen}
        title={t('alertEditor.unit')}
        options={ALERT_UNITS.map((value) => ({
          value,
          label: t(`alertEditor.units.${value}.name`),
        }))}
        value={fields.unit}
        onSelect={form.setUnit}
        onClose={unitSheet.close}
      />
    </>
  );
}
