// Fails a test that calls `console.error` or `console.warn`. The failure is thrown after the test,
// because the code under test could catch an error thrown from the call itself.
import { format } from 'node:util';

const unexpectedCalls = [];

for (const method of ['error', 'warn']) {
  console[method] = (...parameters) => {
    unexpectedCalls.push(new Error(`unexpected console.${method}: ${format(...parameters)}`));
  };
}

function assertNoConsoleOutput() {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) throw firstCall;
}

afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);
