import { fireEvent, screen } from '@testing-library/react-native';
import { shiftLocalDate } from '../../src/domain/dates/localDate';
import { buildTrip } from '../helpers/buildTrip';
import { renderApp } from '../helpers/renderApp';

const TRIP_COUNT = 120;
/** FlashList's Jest setup measures every row at this height. */
const ROW_HEIGHT = 100;

test('scrolling loads pages until the oldest trip is shown', async () => {
  const trips = Array.from({ length: TRIP_COUNT }, (_, index) =>
    buildTrip({ date: shiftLocalDate('2026-03-10', -index), end: { label: `Stop ${index + 1}` } }),
  );
  await renderApp({ trips });
  await screen.findByText('Stop 1');

  for (let rowCount = 20; rowCount <= TRIP_COUNT; rowCount += 20) {
    const contentOffset = { x: 0, y: (rowCount - 1) * ROW_HEIGHT };
    await fireEvent.scroll(screen.getByTestId('inbox-list'), { nativeEvent: { contentOffset } });
    expect(await screen.findByText(`Stop ${rowCount}`)).toBeOnTheScreen();
  }
});
