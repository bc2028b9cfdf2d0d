import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { GeocoderError } from '../../src/services/Geocoder';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { chooseRadio, fillField, findButton, pressButton } from '../helpers/formControls';
import { pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

async function openNewLocationForm() {
  const app = await renderApp({ route: 'NamedLocations' });
  await pressButton(app.user, 'Add a location');
  await fillField(app.user, 'Name', 'Office');
  return app;
}

async function openHomeForm() {
  const app = await renderApp({ route: 'NamedLocations', namedLocations: [buildNamedLocation()] });
  await pressButton(app.user, /^Home/);
  return app;
}

test('saves a location at its typed address', async () => {
  const { core, user } = await openNewLocationForm();

  await fillField(user, 'Address', '100 Main Street, Frisco');
  await pressButton(user, 'Save');

  await findButton(/^Office, 100 Main Street, Frisco · 150\sm radius$/);
  expect(core.settingsStore.namedLocations[0].position).toEqual(SAMPLE_PLACES.office.position);
});

test('saves a location at the current position without a geocoder request', async () => {
  const { core, services, user } = await openNewLocationForm();

  await pressButton(user, 'Use my current position');
  await screen.findByText('Position set');
  await pressButton(user, 'Save');

  await waitForRoute('NamedLocations');
  expect(core.settingsStore.namedLocations[0].position).toEqual(services.location.currentPosition);
  expect(services.geocoder.requestCount).toBe(0);
});

test.each([
  ['no network', '100 Main Street', new GeocoderError('unavailable'), /needs the internet/],
  [
    'no permission',
    '100 Main Street',
    new GeocoderError('permissionDenied'),
    /needs location access/,
  ],
  ['no match', '1 Unlisted Road', null, /No match for this address/],
  ['no address', '', null, /Enter an address/],
])(
  'keeps the form and shows the message for %s',
  async (_cause, address, error, expectedMessage) => {
    const { services, user } = await openNewLocationForm();
    services.geocoder.error = error;

    await fillField(user, 'Address', address);
    await pressButton(user, 'Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
  },
);

test('explains that the current position needs location permission', async () => {
  const { services, user } = await openNewLocationForm();
  services.permissions.updateSnapshot({ foregroundLocation: 'denied' });

  await pressButton(user, 'Use my current position');

  expect((await pressDialogButton(services, 'OK')).message).toMatch(/Allow location access/);
});

test.each(['49', '501', '100.5'])('rejects a radius of %s m', async (radiusText) => {
  const { user } = await openHomeForm();

  await fillField(user, 'Radius', radiusText);
  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter a whole number from 50 to 500.')).toBeOnTheScreen();
});

test('rejects a blank name', async () => {
  const { user } = await openHomeForm();

  await fillField(user, 'Name', '  ');
  await pressButton(user, 'Save');

  expect(await screen.findByText(/^Enter a name/)).toBeOnTheScreen();
});

test('trims the name', async () => {
  const { core, user } = await openHomeForm();

  await fillField(user, 'Name', ' Lake house ');
  await pressButton(user, 'Save');

  await waitForRoute('NamedLocations');
  expect(core.settingsStore.namedLocations[0].name).toBe('Lake house');
});

test('does not geocode an unchanged address', async () => {
  const { services, user } = await openHomeForm();

  await fillField(user, 'Radius', '300');
  await pressButton(user, 'Save');

  await findButton(/^Home.*300\sm/);
  expect(services.geocoder.requestCount).toBe(0);
});

test('warns that a personal default includes drives to showings', async () => {
  const { user } = await openHomeForm();

  await chooseRadio(user, 'Personal');

  expect(screen.getByText(/drives to showings included/)).toBeOnTheScreen();
});

test('deletes a location after confirmation', async () => {
  const { services, user } = await openHomeForm();

  await pressButton(user, 'Delete location');
  await pressDialogButton(services, 'Delete');

  expect(await screen.findByText('No named locations')).toBeOnTheScreen();
});

test('stores whether home is the principal place of business', async () => {
  const { core, user } = await renderApp({
    route: 'NamedLocations',
    namedLocations: [buildNamedLocation({ role: 'home' })],
  });

  await chooseRadio(user, 'Yes');

  await waitFor(() =>
    expect(core.settingsStore.settings.isHomePrincipalPlaceOfBusiness).toBe(true),
  );
});
