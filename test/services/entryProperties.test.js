import fc from 'fast-check';
import {
  applyOperation,
  listAllEntries,
  operationArbitrary,
} from '../support/entryOperations';
import { launchServices, startServices } from '../support/launchServices';

function checkOperationSequences(checkOperation) {
  const sequences = fc.array(operationArbitrary, {
    minLength: 20,
    maxLength: 50,
  });
  return fc.assert(
    fc.asyncProperty(sequences, async operations => {
      const { platform, services } = await launchServices({ now: '21:00' });
      for (const operation of operations) {
        await checkOperation(services, operation, platform);
      }
    }),
    { seed: 20270114, numRuns: 60 },
  );
}

function findViolations(sortedEntries) {
  return sortedEntries.filter(({ startAt, endAt }, index) => {
    const occupiedUntil = endAt ?? Infinity;
    const nextStartAt = sortedEntries[index + 1]?.startAt ?? Infinity;
    return (
      occupiedUntil - startAt < 60_000 ||
      occupiedUntil > nextStartAt ||
      startAt < Date.UTC(2000, 0, 1)
    );
  });
}

test('no sequence of operations breaks an invariant', async () => {
  await checkOperationSequences(async (services, operation) => {
    await applyOperation(services, operation);

    expect(findViolations(await listAllEntries(services))).toEqual([]);
  });
});

test('any operation, undone or rejected, leaves exactly the previous rows', async () => {
  await checkOperationSequences(async (services, operation) => {
    const previousEntries = await listAllEntries(services);

    const change = await applyOperation(services, operation);
    if (change) {
      await services.entries.undoChange(change);
    }

    expect(await listAllEntries(services)).toEqual(previousEntries);
    await applyOperation(services, { ...operation, clockStepMs: 0 });
  });
});

test('the cached start counts equal those of a new launch', async () => {
  await checkOperationSequences(async (services, operation, platform) => {
    const change = await applyOperation(services, operation);
    if (change && operation.entryIndex % 4 === 0) {
      await services.entries.undoChange(change);
    }

    expect(await services.suggestions.getStartCounts()).toEqual(
      await startServices(platform).suggestions.getStartCounts(),
    );
  });
});
