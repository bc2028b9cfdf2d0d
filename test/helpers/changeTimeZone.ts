import { MINUTE_MS } from '../../src/domain/dates/localDate';

const { DateTimeFormat } = Intl;
let timestamp = Date.now();

/** Moves the phone to `timeZone` an hour later. As on Hermes, `Intl` follows and `Date` does not. */
export function changeTimeZone(timeZone) {
  timestamp += 60 * MINUTE_MS;
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
}

afterEach(() => jest.restoreAllMocks());
