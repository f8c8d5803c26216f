import fs from 'node:fs';
import path from 'node:path';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { startServices } from '../support/launchServices';

// Each schema version has a database written by the app at that version. These files never change.
const VERSIONS = Array.from(
  { length: SCHEMA_VERSION },
  (_, index) => index + 1,
);

function readFixture(fileName) {
  return fs.readFileSync(path.join(__dirname, '../fixtures', fileName));
}

test.each(VERSIONS)(
  'a database of schema version %i opens whole',
  async version => {
    const databaseBytes = readFixture(`database-v${version}.sqlite`);
    const expectedData = JSON.parse(
      readFixture(`database-v${version}.expected.json`),
    );

    const services = startServices(createFakePlatform({ databaseBytes }));

    expect({
      activities: await services.activities.list(),
      entries: await services.entries.listInRange({ startAt: 0, endAt: null }),
      reminders: await services.reminders.list(),
      settings: await services.settings.get(),
      deviceState: await services.settings.getDeviceState(),
    }).toMatchObject(expectedData);
  },
);
