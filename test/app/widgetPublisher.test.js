import { DAY_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { updateClock } from '../../src/services/device/deviceMonitor.js';
import {
  addItem,
  deleteItem,
  deleteItems,
  importItems,
  recordSale,
  undoImport,
  updateItem,
  updateSettings,
} from '../../src/services/portfolio/portfolioActions.js';
import { refreshPrices } from '../../src/services/prices/priceRefresh.js';
import { endSession } from '../../src/services/session/session.js';
import { preferencesChanged } from '../../src/store/preferencesSlice.js';
import { buildSubscriberFields } from '../support/billingBuilders.js';
import { NOW_MS, TODAY, buildItem, buildItemFields, buildQuotes } from '../support/builders.js';
import { readWidgetDisplay, readWidgetValue } from '../support/widget.js';
import { readDisplayCases } from '../support/widgetCases.js';
import { flushPromises, setUpHeadlessDevices } from '../support/widgetDevice.js';

// Five sovereigns: 36.6 g, worth €3,660 at €100/g, bought for €2,500.
const ITEM = buildItem({ quantity: 5 });
const SUBSCRIBER = { plan: 'premium', items: [ITEM] };

const startDevice = setUpHeadlessDevices();

async function readSettledDisplay(services) {
  await flushPromises();
  return readWidgetDisplay(services);
}

describe('while offline', () => {
  let services;
  beforeEach(async () => {
    services = await startDevice({ ...SUBSCRIBER, isOnline: false });
  });

  test('an added item raises the value', async () => {
    await addItem(services, buildItemFields());

    expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€4,392' });
  });

  test('an edited price changes the gain', async () => {
    await updateItem(services, ITEM, { unitPrice: 800 });

    expect(await readSettledDisplay(services)).toMatchObject({ captionText: '▼ −11.2%' });
  });

  test('a sale removes the sold pieces', async () => {
    await recordSale(services, ITEM.id, { quantity: 2, date: TODAY, proceeds: 1400 });

    expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€2,196' });
  });

  test('clearing all items shows 0', async () => {
    await deleteItems(services, [ITEM]);

    expect(await readSettledDisplay(services)).toMatchObject({ state: 'empty', valueText: '€0' });
  });

  test('a deleted item is excluded during its undo period', async () => {
    await deleteItem(services, ITEM.id, { undoTimeoutMs: MINUTE_MS });

    expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€0' });
  });

  test('undoing a deletion restores the value', async () => {
    const undoDeletion = await deleteItem(services, ITEM.id, { undoTimeoutMs: MINUTE_MS });
    await flushPromises();

    await undoDeletion();

    expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€3,660' });
  });

  test('undoing an import removes its items', async () => {
    const rows = [buildItemFields()];
    const batchId = await importItems(services, { source: 'spreadsheet', rows });
    expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€4,392' });

    await undoImport(services, batchId);

    expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€3,660' });
  });

  test('a new sell spread changes the gain', async () => {
    await updateSettings(services, { sellSpreadPctByGroup: { sovereign: 0 } });

    expect(await readSettledDisplay(services)).toMatchObject({ captionText: '▲ +46.4%' });
  });

  test('a new currency converts the value and the price', async () => {
    await updateSettings(services, { currency: 'USD' });

    expect(await readSettledDisplay(services)).toMatchObject({
      valueText: '$4,575',
      priceText: '$125.00/g',
    });
  });

  test('a new language translates the labels and the number format', async () => {
    services.store.dispatch(preferencesChanged({ language: 'it' }));

    const { accessibilityLabel } = await readSettledDisplay(services);
    expect(accessibilityLabel).toContain('Valore di mercato 3.660\u00a0€. Guadagno +42,0%');
  });

  test.each(['areWidgetAmountsHidden', 'areAmountsHidden'])(
    '%s removes the holdings from shared storage',
    async (preferenceName) => {
      services.store.dispatch(preferencesChanged({ [preferenceName]: true }));
      await flushPromises();

      expect(readWidgetValue(services)).toMatchObject({ state: 'hidden', holdings: null });
    },
  );

  test('signing out removes the holdings from shared storage', async () => {
    await endSession(services);
    await flushPromises();

    expect(readWidgetValue(services)).toMatchObject({ state: 'signedOut', holdings: null });
  });

  test('a renewing subscription does not lock after its last known end date', async () => {
    services.clock.advanceBy(400 * DAY_MS);
    updateClock(services);

    expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€3,660' });
  });
});

test('an edit synced from another device changes the value', async () => {
  const services = await startDevice(SUBSCRIBER);

  services.backend.records.writeRecords({ items: [buildItem()] });

  expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€4,392' });
});

test('a new quote changes the value', async () => {
  const services = await startDevice(SUBSCRIBER);

  services.backend.prices.latestPrices = { quotes: buildQuotes({ goldEurPerGram: 110 }) };
  await refreshPrices(services);

  expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€4,026' });
});

test('the free plan publishes no holdings and no price URL', async () => {
  const services = await startDevice({ ...SUBSCRIBER, plan: 'free' });

  expect(readWidgetValue(services)).toMatchObject({
    state: 'locked',
    holdings: null,
    priceUrl: null,
  });
});

test('starting a trial unlocks the widget', async () => {
  const services = await startDevice({ ...SUBSCRIBER, plan: 'free' });

  services.backend.records.writeRecords({ account: { trialEndsAt: NOW_MS + 7 * DAY_MS } });

  expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€3,660' });
});

test.each([
  ['a trial', { trialEndsAt: NOW_MS + DAY_MS }],
  ['a cancelled subscription', { premiumEndsAt: NOW_MS + DAY_MS, isAutoRenewing: false }],
])('%s publishes its end date', async (planName, account) => {
  const services = await startDevice({ items: [ITEM], account });

  expect(readWidgetValue(services).planEndsAt).toBe(NOW_MS + DAY_MS);
});

test('a subscription in its grace period has no end date, since it may still renew', async () => {
  const account = buildSubscriberFields({ state: 'gracePeriod', dayCount: 9 });

  const services = await startDevice({ items: [ITEM], account });

  expect(readWidgetValue(services)).toMatchObject({ state: 'value', planEndsAt: null });
});

test('a trial that ends while the app is open removes the holdings', async () => {
  const services = await startDevice({ ...SUBSCRIBER, plan: 'trial' });

  services.clock.advanceBy(7 * DAY_MS);
  updateClock(services);
  await flushPromises();

  expect(readWidgetValue(services)).toMatchObject({ state: 'locked', holdings: null });
});

test('a renewing subscription that the server reports as expired locks', async () => {
  const account = { premiumEndsAt: NOW_MS - 60 * DAY_MS, isAutoRenewing: true };

  const services = await startDevice({ items: [ITEM], account });

  expect(readWidgetValue(services).state).toBe('locked');
});

test('nothing is published until the portfolio is loaded', async () => {
  const { widgetModule } = await startDevice({ ...SUBSCRIBER, isSyncPending: true });

  expect(widgetModule.writtenValues).toEqual([]);
});

test('a launch never passes through the empty, locked or signed-out state', async () => {
  const { widgetModule } = await startDevice(SUBSCRIBER);

  const states = widgetModule.writtenValues.map((value) => value.state);
  expect(new Set(states)).toEqual(new Set(['value']));
});

test('a change that does not affect the value causes no write', async () => {
  const services = await startDevice(SUBSCRIBER);
  const writeCount = services.widgetModule.writtenValues.length;

  await updateItem(services, ITEM, { notes: 'In the safe' });
  await flushPromises();

  expect(services.widgetModule.writtenValues).toHaveLength(writeCount);
});

test('a failed write is retried on the next clock tick', async () => {
  const services = await startDevice({ ...SUBSCRIBER, isWidgetStorageFailing: true });

  services.widgetModule.isStorageFailing = false;
  updateClock(services);

  expect(await readSettledDisplay(services)).toMatchObject({ valueText: '€3,660' });
});

test('the published value has the fields of the cases that the native code is tested on', async () => {
  const listFields = (value) =>
    [value, value.holdings, value.price, value.numberFormat, value.labels].map(Object.keys);

  const services = await startDevice(SUBSCRIBER);

  const [{ input }] = readDisplayCases();
  expect(listFields(readWidgetValue(services))).toEqual(listFields(input.value));
});
