import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const route = { name: 'Dealers' };

// The fake device is in Florence, whose nearest dealer is in Arezzo.
const LOCATED = { route, locationPermission: 'granted' };

async function findNearestDealerLink() {
  return (await screen.findAllByRole('link', { name: /^Directions/ }))[0];
}

describe('location', () => {
  test('gives its reason before any permission prompt', async () => {
    const { location } = await renderApp({ route });

    expect(await screen.findByText(/to sort dealers by distance/)).toBeVisible();
    expect(location.permissionStatus).toBe('undetermined');
  });

  test('once allowed, lists the nearest dealer first', async () => {
    await renderApp({ route });

    await pressButton('Use my location');

    expect(await findNearestDealerLink()).toHaveAccessibleName('Directions: Italpreziosi');
  });

  test("once rejected, links to the phone's settings", async () => {
    const { links } = await renderApp({ route, isLocationRejected: true });
    await pressButton('Use my location');

    await pressButton('Settings');

    expect(links.openedUrls).toEqual(['app-settings:']);
  });

  test("is used on return from the phone's settings", async () => {
    const { appState, location } = await renderApp({ route, locationPermission: 'denied' });
    await screen.findByText('Location isn’t allowed');

    location.permissionStatus = 'granted';
    await act(async () => appState.setStatus('active'));

    expect(await screen.findByText('Nearest to you')).toBeVisible();
  });

  test('shows a skeleton until there is a position', async () => {
    await renderApp({ ...LOCATED, position: 'pending' });

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('can be retried after a failure', async () => {
    const { location } = await renderApp({ ...LOCATED, position: 'failed' });
    await screen.findByText('Couldn’t find your location');
    location.position = { latitude: 38.9, longitude: 16.6 };

    await pressButton('Retry');

    expect(await findNearestDealerLink()).toHaveAccessibleName('Directions: Bancometalli Italiano');
  });
});

describe('city search', () => {
  test('sorts dealers from a city found by its English name', async () => {
    await renderApp({ route, locationPermission: 'denied' });

    await fillField('Search for a city', 'Naples');
    await pressButton(/^Napoli/);

    expect(await findNearestDealerLink()).toHaveAccessibleName('Directions: Aurum24 (Daval srl)');
  });

  test('offers Maps for a name that matches no city', async () => {
    const { links } = await renderApp({ route });
    await fillField('Search for a city', 'Lisbon');
    await screen.findByText('No city found');

    await pressButton('Search this area in Maps');

    expect(links.openedUrls).toEqual(['https://maps.apple.com/?q=gold%20dealer%20Lisbon']);
  });
});

describe('the list', () => {
  test('opens directions by address', async () => {
    const { links } = await renderApp(LOCATED);

    await pressButton(/^Italpreziosi/);

    expect(new URL(links.openedUrls[0]).searchParams.get('daddr')).toBe(
      'Loc. San Zeno, Strada A 32, Arezzo, IT',
    );
  });

  test("opens a dealer's website", async () => {
    const { links } = await renderApp(LOCATED);

    await pressByRole('link', 'Website: Italpreziosi');

    expect(links.openedUrls).toEqual(['https://www.italpreziosi.it']);
  });

  test('says so when no app can open a link', async () => {
    const { links } = await renderApp(LOCATED);
    jest.spyOn(links, 'openUrl').mockRejectedValue(new Error('no activity handles the URL'));

    await pressButton(/^Italpreziosi/);

    expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen();
  });

  test('states its date and asks to check before a visit', async () => {
    await renderApp(LOCATED);

    expect(
      await screen.findByText('As of January 2027: check before you visit.'),
    ).toBeOnTheScreen();
  });

  test('says when it has no dealer nearby', async () => {
    await renderApp(LOCATED);

    expect(await screen.findByText(/no dealer within 50 km/)).toBeVisible();
  });

  test('works offline, with a notice', async () => {
    await renderApp({ ...LOCATED, isOnline: false });

    expect(await findNearestDealerLink()).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline/)).toBeVisible();
  });
});

describe('the map', () => {
  test("has one approximate pin for a city's dealers", async () => {
    await renderApp(LOCATED);

    const pinLabel = 'Münze Österreich Shop, Ögussa: Approximate position: centre of Wien';
    expect(await screen.findByRole('img', { name: pinLabel })).toBeVisible();
  });

  test('passes the area that it shows to Maps', async () => {
    const { links } = await renderApp(LOCATED);
    fireEvent(await screen.findByLabelText('Map'), 'regionChange', {
      latitude: 45.07,
      longitude: 7.69,
    });

    await pressButton('Search this area in Maps');

    expect(links.openedUrls).toEqual(['https://maps.apple.com/?q=gold%20dealer&sll=45.07,7.69']);
  });

  test.each([
    ['is omitted without', {}, 0],
    ['is shown with', { GOOGLE_MAPS_ANDROID_API_KEY: 'key' }, 1],
  ])('%s a Maps key on Android', async (description, buildSettings, mapCount) => {
    await renderApp({ ...LOCATED, mapProvider: 'google', buildSettings });
    await findNearestDealerLink();

    expect(screen.queryAllByLabelText('Map')).toHaveLength(mapCount);
  });
});
