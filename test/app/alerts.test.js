import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../core/dates/calendarDate.js';
import { buildProfitContent } from '../../core/notifications/notification.js';
import { buildAlert, buildNotification } from '../support/alertBuilders.js';
import { NOW_MS, buildItem } from '../support/builders.js';
import { pickDate, pressButton } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';
import { setSwitch } from '../support/setSwitch.js';

const ALERT_TITLE = 'Gold above €110.00/g';

function renderAlerts({ functions, ...scenario } = {}) {
  return renderApp({
    route: { name: 'Alerts' },
    plan: 'premium',
    priceAlerts: [buildAlert()],
    functions: { registerDevice: {}, setPriceAlertState: {}, deletePriceAlert: {}, ...functions },
    ...scenario,
  });
}

describe('an alert row', () => {
  test('shows the distance to go, when it fired, or why it is idle', async () => {
    await renderAlerts({
      priceAlerts: [
        buildAlert(),
        buildAlert({ id: 'near', threshold: 100.01 }),
        buildAlert({ id: 'fired', threshold: 99, state: 'fired', lastFiredAt: NOW_MS - DAY_MS }),
        buildAlert({ id: 'disabled', metal: 'silver', unit: 'usd_oz', state: 'disabled' }),
      ],
    });

    for (const text of ['10% to go', 'Less than 0.1% to go', 'Reached yesterday, 09:41', 'Off']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('disables its alert with the switch', async () => {
    const { backend } = await renderAlerts();

    await setSwitch(ALERT_TITLE, false);

    expect(backend.calls).toContainEqual({
      name: 'setPriceAlertState',
      data: { alertId: 'alert-1', state: 'disabled' },
    });
  });

  test('restores its switch and says why when the change fails', async () => {
    await renderAlerts({ isOnline: false });

    await setSwitch(ALERT_TITLE, false);

    expect(screen.getByRole('switch', { name: ALERT_TITLE })).toBeChecked();
    expect(screen.getByText(/Couldn’t reach Zecchino/)).toBeOnTheScreen();
  });

  test('says that it waits when it is re-armed past its threshold', async () => {
    await renderAlerts({
      goldEurPerGram: 111,
      priceAlerts: [buildAlert({ state: 'fired', lastFiredAt: NOW_MS })],
    });

    await pressButton('Re-arm');

    expect(screen.getByText('Already above · waits for the next crossing')).toBeOnTheScreen();
  });
});

describe('without Premium', () => {
  test('"New price alert" opens the Paywall', async () => {
    await renderAlerts({ plan: 'free', priceAlerts: [] });

    await pressButton('New price alert');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'priceAlerts' },
    });
  });

  test('a paused alert can be deleted', async () => {
    const { backend } = await renderAlerts({ plan: 'expired' });

    await pressButton(`Delete: ${ALERT_TITLE}`);
    await pressButton('Delete');

    expect(backend.calls).toContainEqual({
      name: 'deletePriceAlert',
      data: { alertId: 'alert-1' },
    });
  });
});

describe('the permission banner', () => {
  test("opens the phone's settings when notifications are denied", async () => {
    const { links } = await renderAlerts({ pushPermission: 'denied' });

    await pressButton('Turn on');

    expect(links.openedUrls).toEqual(['app-settings:']);
  });

  test('disappears on return from the settings with the permission granted', async () => {
    const { appState, pushNotifications } = await renderAlerts({ pushPermission: 'denied' });
    await screen.findByText('Notifications are off on this phone.');

    await act(async () => appState.setStatus('background'));
    pushNotifications.permission = 'granted';
    await act(async () => appState.setStatus('active'));

    expect(screen.queryByText('Notifications are off on this phone.')).toBeNull();
  });

  test('asks for the permission and registers the device the first time', async () => {
    const { backend } = await renderAlerts();

    await pressButton('Turn on');

    expect(backend.calls.map(({ name }) => name)).toContain('registerDevice');
  });

  test('says so when the server cannot send pushes', async () => {
    await renderAlerts({
      pushPermission: 'granted',
      functions: { registerDevice: { errorCode: 'serviceUnavailable' } },
    });

    expect(await screen.findByText(/Push notifications aren’t available/)).toBeOnTheScreen();
  });
});

describe("the account's settings", () => {
  function expectServerSettings(backend, expectedFields) {
    return waitFor(() =>
      expect(backend.records.getRecords().settings).toMatchObject(expectedFields),
    );
  }

  test('store the profit notice switch', async () => {
    const { backend } = await renderAlerts({ plan: 'free' });

    await setSwitch('An item moves into profit', false);

    await expectServerSettings(backend, { profitNoticeEnabled: false });
  });

  test("store quiet hours with the phone's time zone", async () => {
    const { backend } = await renderAlerts({ settings: { timezone: 'Europe/London' } });

    await setSwitch('Quiet hours', true);
    await pickDate('To', '08:30');

    await expectServerSettings(backend, {
      quietStart: '22:00',
      quietEnd: '08:30',
      timezone: 'Europe/Rome',
    });
  });

  test('reject quiet hours that end when they start', async () => {
    await renderAlerts({ settings: { quietStart: '22:00', quietEnd: '07:00' } });

    await pickDate('To', '22:00');

    expect(screen.getByText(/need different start and end times/)).toBeOnTheScreen();
    expect(screen.getByText('One summary arrives at 07:00')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  const route = { name: 'Notifications' };

  test.each([
    [null, 'Notifications, some unread'],
    [NOW_MS, 'Notifications'],
  ])('with readAt %s are behind a bell labelled "%s"', async (readAt, label) => {
    await renderAlerts({ route: undefined, notifications: [buildNotification({ readAt })] });

    await pressButton(label);

    expect(screen.getByText('The price reached €111.00/g.')).toBeOnTheScreen();
  });

  test('are marked as read when the list opens', async () => {
    const { backend } = await renderAlerts({ route, notifications: [buildNotification()] });

    expect(backend.calls).toContainEqual({
      name: 'markNotificationsRead',
      data: { newestCreatedAt: NOW_MS },
    });
  });

  test('stay labelled as new while the list is open', async () => {
    const { backend } = await renderAlerts({ route, notifications: [buildNotification()] });

    const notifications = { 'notification-1': buildNotification({ readAt: NOW_MS }) };
    await act(async () => backend.records.writeRecords({ notifications }));

    expect(screen.getByRole('button', { name: /^New, Gold above/ })).toBeOnTheScreen();
  });

  test('open their alert from the list', async () => {
    await renderAlerts({ route, notifications: [buildNotification()] });

    await pressButton(/The price reached €111.00\/g/);

    expect(screen.getByRole('button', { name: /Gold above/ })).toBeSelected();
  });

  test('open their item from the list', async () => {
    const items = [buildItem({ id: 'coin' })];
    const notifications = [buildNotification({ content: buildProfitContent(items) })];
    await renderAlerts({ route, items, notifications });

    await pressButton(/is in profit/);

    expect(getCurrentRoute()).toMatchObject({ name: 'ItemDetail', params: { itemId: 'coin' } });
  });

  test('open their alert from the system tray', async () => {
    const { pushNotifications } = await renderAlerts({ route: undefined });

    await act(async () => pushNotifications.tapNotification({ url: 'zecchino://alerts/alert-1' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Alerts', params: { alertId: 'alert-1' } });
  });
});
