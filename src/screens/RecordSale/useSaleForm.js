import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitSale, validateSaleLines } from '../../../core/items/bulkSale.js';
import { hasErrors } from '../../../core/items/fieldValidators.js';
import { parsePaymentFormValues } from '../../../core/items/formValues.js';
import { parseDecimalInput } from '../../../core/text/decimal.js';
import { calculatePortfolioValue } from '../../../core/valuation/portfolioValue.js';
import { calculateSalesTotal } from '../../../core/valuation/saleGain.js';
import { useToday } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useOpenItemList } from '../../hooks/useOpenItemList.js';
import { useGoldEurPerGram } from '../../hooks/usePrices.js';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToast } from '../../hooks/useToast.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

/**
 * The form of one payment for `items`. `sales` and `gainCents` are null until it is valid.
 * `estimateCents` is today's sale value of the chosen quantities.
 */
export function useSaleForm(items, { isFromSelection }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const today = useToday();
  const eurPerGram = useGoldEurPerGram();
  const { settings } = useSettings();
  const { recordSales } = useItemActions();
  const { showToast } = useToast();
  const openItemList = useOpenItemList();
  const [paymentId] = useState(useServices().createId);

  const parseLines = (values) =>
    items.map((item) => ({
      item,
      quantity: parseDecimalInput(values.quantities[item.id], decimalSeparator),
    }));
  const parsePayment = (values) => parsePaymentFormValues(values, decimalSeparator);
  const parseSales = (values) => splitSale(parseLines(values), parsePayment(values));
  const validateValues = (values) =>
    validateSaleLines(parseLines(values), parsePayment(values), { today });

  const form = useValidatedForm({
    initialValues: {
      quantities: Object.fromEntries(
        items.map((item) => [item.id, String(items.length > 1 ? item.quantityRemaining : 1)]),
      ),
      date: today,
      proceeds: '',
      currency: 'EUR',
      currencyUnitsPerEur: '',
      buyer: '',
    },
    validate: validateValues,
    async onSubmit(values) {
      await recordSales(paymentId, parseSales(values));
      showToast(t('sale.recorded'));
    },
    onSaved: isFromSelection ? openItemList : undefined,
  });

  const errors = validateValues(form.values);
  const sales = hasErrors(errors) ? null : parseSales(form.values);
  const soldItems = parseLines(form.values).map(({ item, quantity }) => ({
    ...item,
    quantityRemaining: quantity,
  }));
  return {
    form,
    sales,
    gainCents:
      sales &&
      calculateSalesTotal(sales, Object.fromEntries(items.map((item) => [item.id, item])))
        .gainCents,
    estimateCents:
      eurPerGram && !errors.quantities
        ? calculatePortfolioValue(soldItems, { eurPerGram, settings }).saleValueCents
        : null,
  };
}
