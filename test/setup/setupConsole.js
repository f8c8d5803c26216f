import { format } from 'node:util';

// A test that expects output replaces the method with jest.spyOn(console, 'error').mockImplementation().
const unexpectedMessages = [];

beforeEach(() => {
  for (const methodName of ['error', 'warn']) {
    console[methodName] = (...values) => {
      unexpectedMessages.push(`console.${methodName}: ${format(...values)}`);
    };
  }
});

// Throwing inside the console method would let the caller's catch block hide the failure.
afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
  }
});
