import fc from 'fast-check';
import { planEntryMerge } from '../../src/domain/importedEntries';
import { isOverlapping } from '../../src/domain/overlap';

const LOCAL_IDS = new Map([['activity', 'activity']]);

function mergeEntries(localEntries, fileEntries) {
  const localById = new Map(localEntries.map(entry => [entry.id, entry]));
  return planEntryMerge(localById, fileEntries, LOCAL_IDS);
}

/** The rule as documented: repeat until nothing more is skipped. */
function listAcceptedEntries(localEntries, fileEntries) {
  let accepted = fileEntries.filter(
    entry =>
      !localEntries.some(
        local => local.id === entry.id && local.updatedAt > entry.updatedAt,
      ),
  );
  for (let pass = 0; pass < fileEntries.length; pass++) {
    const acceptedIds = new Set(accepted.map(({ id }) => id));
    const kept = localEntries.filter(({ id }) => !acceptedIds.has(id));
    accepted = accepted.filter(
      entry => !kept.some(local => isOverlapping(local, entry)),
    );
  }
  return accepted;
}

const logArbitrary = note =>
  fc
    .tuple(
      fc.uniqueArray(
        fc.record({
          id: fc.nat(9),
          gap: fc.nat(3),
          length: fc.nat(3),
          updatedAt: fc.nat(2),
        }),
        { selector: ({ id }) => id },
      ),
      fc.boolean(),
    )
    .map(([slots, isLastRunning]) => {
      let time = 0;
      return slots.map(({ id, gap, length, updatedAt }, index) => {
        const startAt = time + gap;
        time = startAt + length + 1;
        const endAt = isLastRunning && index === slots.length - 1 ? null : time;
        return { id, activityId: 'activity', startAt, endAt, note, updatedAt };
      });
    });

test('accepts the same entries as repeating until nothing more is skipped', () => {
  fc.assert(
    fc.property(logArbitrary('local'), logArbitrary('file'), (local, file) => {
      const expected = listAcceptedEntries(local, file);

      expect(mergeEntries(local, file)).toMatchObject({
        inserted: expected,
        skippedCount: file.length - expected.length,
      });
    }),
    { numRuns: 1000 },
  );
});

test('skips a cascade of 50,000 updates, each blocked by the one before', () => {
  const local = Array.from({ length: 50_001 }, (_, id) => ({
    id,
    activityId: 'activity',
    startAt: id * 10,
    endAt: id * 10 + 10,
    updatedAt: 0,
  }));
  const file = local.slice(1).map(entry => ({
    ...entry,
    startAt: entry.startAt - 5,
    endAt: entry.endAt - 5,
    updatedAt: 1,
  }));

  expect(mergeEntries(local, file)).toEqual({
    deletedIds: [],
    inserted: [],
    skippedCount: 50_000,
  });
});
