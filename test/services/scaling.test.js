import { OPERATIONS } from '../../bench/operations';
import {
  createLoggedDevice,
  findTableScans,
  sampleOperation,
} from '../../bench/timeOperations';
import { parseTime } from '../support/builders';

// These count work and time nothing; `npm run bench` has the timings.
const MAX_ROW_COUNT = 1000;

let smallLog;
let largeLog;

beforeAll(async () => {
  jest.useFakeTimers({ now: parseTime('14:30') });
  smallLog = await createLoggedDevice(2_000, 1);
  largeLog = await createLoggedDevice(20_000, 1);
});

async function listStatements(name, log) {
  return (await sampleOperation(OPERATIONS[name], log, 1)).statements;
}

describe.each(Object.keys(OPERATIONS))('%s', name => {
  test('runs as many statements on a large log as on a small one', async () => {
    const smallLogStatements = await listStatements(name, smallLog);

    expect(await listStatements(name, largeLog)).toHaveLength(
      smallLogStatements.length,
    );
  });

  test('reads a bounded number of rows', async () => {
    const statements = await listStatements(name, largeLog);

    expect(
      statements.reduce((sum, { rowCount }) => sum + rowCount, 0),
    ).toBeLessThan(MAX_ROW_COUNT);
  });

  test('does not scan the entries', async () => {
    const statements = await listStatements(name, largeLog);

    expect(
      await findTableScans(largeLog.device.connection, statements),
    ).toEqual([]);
  });
});
