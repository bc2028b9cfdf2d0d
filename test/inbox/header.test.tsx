import { screen } from '@testing-library/react-native';
import { buildTrack } from '../../dev/fakes/buildTrack';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { buildTrip } from '../helpers/buildTrip';
import { changeSystemSettings } from '../helpers/permissions';
import { renderApp } from '../helpers/renderApp';
import { replayFixes } from '../helpers/replayFixes';

/** `AppText` creates a new `style` array at each render, so its identity reveals a render. */
function getTextStyles() {
  return new Map(screen.getAllByText(/./).map((text) => [text, text.props.style]));
}

test('a new fix renders only the recording status', async () => {
  const { services } = await renderApp({
    trips: [buildTrip()],
    settings: { autoTracking: true },
  });
  const fixes = buildTrack(SAMPLE_PLACES.home.position, services.clock.getTimestamp(), [
    { type: 'drive', to: SAMPLE_PLACES.office.position },
  ]);
  await screen.findByText('418 Alder Court');
  await screen.findByText('0.0 business miles');
  await replayFixes(services, fixes.slice(0, 20));
  const previousStyles = getTextStyles();

  await replayFixes(services, fixes.slice(20, 25));

  const renderedTexts = [...getTextStyles()]
    .filter(([text, style]) => previousStyles.get(text) !== style)
    .map(([text]) => text.children.join(''));
  expect(renderedTexts).toEqual(['Recording', expect.stringMatching(/^[\d.]+\smi · \d+\smin$/)]);
});

test('a tracking problem replaces the backup reminder', async () => {
  const { services } = await renderApp({
    trips: [buildTrip({ date: '2026-01-05' })],
    settings: { autoTracking: true },
  });
  await screen.findByText('Time to back up');

  await changeSystemSettings(services, { backgroundLocation: 'denied' });

  expect(await screen.findByText('Drives aren’t being recorded')).toBeOnTheScreen();
  expect(screen.queryByText('Time to back up')).not.toBeOnTheScreen();
});
