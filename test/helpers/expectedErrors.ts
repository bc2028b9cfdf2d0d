/** Keeps a logged error from failing the test, and returns the spy on `logger.logError`. */
export function mockErrorLog({ logger }) {
  return jest.spyOn(logger, 'logError').mockImplementation();
}

export function failNextOpen(services) {
  mockErrorLog(services);
  jest.spyOn(services.sqlite, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
}
