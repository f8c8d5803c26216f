import AppText from '../../src/components/AppText';
import { setAppState } from '../setup/device';
import { advanceTime, press, renderApp } from '../support/renderApp';

// Every part of a screen shows text, so the texts rendered tell which parts rendered.
jest.mock('../../src/components/AppText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/components/AppText').default),
}));

async function listTextsRenderedIn(durationMs) {
  AppText.mockClear();
  await advanceTime(durationMs);
  return AppText.mock.calls.map(([props]) => props.children);
}

beforeEach(async () => {
  await renderApp({ entries: [{ start: '13:30' }] });
  // The tab navigator renders once more after its opening transition.
  await advanceTime(1000);
});

test('a tick renders only the timer', async () => {
  expect(await listTextsRenderedIn(1000)).toEqual(['01:00:02']);
});

test('nothing renders in the background', async () => {
  await setAppState('background');
  await advanceTime();

  expect(await listTextsRenderedIn(120_000)).toEqual([]);
});

test('the timer does not tick behind another screen', async () => {
  await press('Dòng thời gian');
  await advanceTime(1000);

  expect(await listTextsRenderedIn(5000)).toEqual([]);
});
