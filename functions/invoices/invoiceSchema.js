import { array, boolean, number, object, string } from 'yup';
import { isCalendarDate } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { MAX_AMOUNT, MAX_TEXT_LENGTH } from '../../core/items/fieldValidators.js';

const MAX_LINE_COUNT = 50;

function describeObject(properties) {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

function describeNullable(type, description) {
  return { type: [type, 'null'], description };
}

/** The JSON Schema that the model is asked to follow. */
export const INVOICE_JSON_SCHEMA = describeObject({
  seller: describeNullable('string', 'The business that issued the invoice'),
  invoiceNumber: describeNullable('string', 'The document number'),
  date: describeNullable('string', 'The date of issue as YYYY-MM-DD'),
  currency: describeNullable('string', 'The ISO 4217 code'),
  fees: describeNullable('number', 'Shipping, insurance, commission and stamp duty, summed'),
  total: describeNullable('number', 'The total to pay, as printed'),
  lines: {
    type: 'array',
    items: describeObject({
      description: { type: 'string', description: 'The product, as printed' },
      isGold: { type: 'boolean', description: 'False for other metals and for accessories' },
      quantity: describeNullable('number', 'The number of pieces'),
      weightGrams: describeNullable('number', 'The gross weight of one piece'),
      purity: describeNullable('string', 'The fineness or karats, as printed'),
      unitPrice: describeNullable('number', 'The price of one piece'),
      totalPrice: describeNullable('number', 'The amount of the line'),
    }),
  },
});

const optionalText = string().max(MAX_TEXT_LENGTH).nullable().defined();
const optionalNumber = number().min(-MAX_AMOUNT).max(MAX_AMOUNT).nullable().defined();

const invoiceSchema = object({
  seller: optionalText,
  invoiceNumber: optionalText,
  date: optionalText,
  currency: optionalText.matches(/^[A-Z]{3}$/),
  fees: optionalNumber.min(0),
  total: optionalNumber,
  lines: array(
    object({
      description: optionalText.required(),
      isGold: boolean().required(),
      quantity: optionalNumber,
      weightGrams: optionalNumber,
      purity: optionalText,
      unitPrice: optionalNumber,
      totalPrice: optionalNumber,
    }).required(),
  )
    .min(1)
    .max(MAX_LINE_COUNT)
    .required(),
}).required();

/** Validates the model's response and keeps only the known keys. The error quotes none of it. */
export function parseInvoice(response) {
  if (!invoiceSchema.isValidSync(response, { strict: true })) {
    throw new AppError('invoiceUnreadable', "the model's response is not an invoice with lines");
  }
  const invoice = invoiceSchema.cast(response, { stripUnknown: true });
  return { ...invoice, date: isCalendarDate(invoice.date) ? invoice.date : null };
}
