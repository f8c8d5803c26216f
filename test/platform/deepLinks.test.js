import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { STOP_LINK, buildStartLink } from '../../src/domain/commandLinks';
import { deepLinks } from '../../src/platform/deepLinks';

jest.unmock('react-native/Libraries/Linking/Linking');

const START_LINK = buildStartLink('meeting');
const nativeQueue = [];
const subscriptions = [];

NativeModules.LinkingManager = { addListener() {}, removeListeners() {} };
NativeModules.NhipNgayModule = {
  consumePendingLinks: async () => nativeQueue.splice(0),
};

function subscribe() {
  const urls = [];
  const unsubscribe = deepLinks.subscribe(url => urls.push(url));
  subscriptions.push(unsubscribe);
  return { urls, unsubscribe };
}

/** A new activity or scene queues its link and emits no event. */
function launchWithLink(url) {
  nativeQueue.push(url);
}

function openLink(url) {
  nativeQueue.push(url);
  DeviceEventEmitter.emit('url', { url });
}

afterEach(() => {
  subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  nativeQueue.length = 0;
});

test('delivers the launch link', async () => {
  launchWithLink(START_LINK);

  const { urls } = subscribe();
  await flushPromises();

  expect(urls).toEqual([START_LINK]);
});

test('delivers later links in order, repeated ones included', async () => {
  const { urls } = subscribe();

  [START_LINK, STOP_LINK, START_LINK].forEach(openLink);
  await flushPromises();

  expect(urls).toEqual([START_LINK, STOP_LINK, START_LINK]);
});

test('does not repeat the launch link after a resubscribe', async () => {
  launchWithLink(START_LINK);
  const { unsubscribe } = subscribe();
  await flushPromises();
  unsubscribe();

  const { urls } = subscribe();
  await flushPromises();

  expect(urls).toEqual([]);
});

test('ignores the event of a link that is already consumed', async () => {
  launchWithLink(START_LINK);
  const { urls } = subscribe();

  DeviceEventEmitter.emit('url', { url: START_LINK });
  await flushPromises();

  expect(urls).toEqual([START_LINK]);
});

test('delivers the launch link of a new activity in the same runtime', async () => {
  launchWithLink(START_LINK);
  const { unsubscribe } = subscribe();
  await flushPromises();
  unsubscribe();

  launchWithLink(START_LINK);
  const { urls } = subscribe();
  await flushPromises();

  expect(urls).toEqual([START_LINK]);
});

test('does not call a listener after it unsubscribes', async () => {
  const { urls, unsubscribe } = subscribe();
  unsubscribe();

  openLink(STOP_LINK);
  await flushPromises();

  expect(urls).toEqual([]);
});

test('keeps a link for the next listener when the first unsubscribes before delivery', async () => {
  launchWithLink(START_LINK);
  subscribe().unsubscribe();
  await flushPromises();

  const { urls } = subscribe();
  await flushPromises();

  expect(urls).toEqual([START_LINK]);
});

test('delivers a link to the newest of two listeners only', async () => {
  const older = subscribe();
  const newer = subscribe();

  openLink(STOP_LINK);
  await flushPromises();

  expect([older.urls, newer.urls]).toEqual([[], [STOP_LINK]]);
});

test('reports links that cannot be read', async () => {
  const error = new Error('module failure');
  jest
    .spyOn(NativeModules.NhipNgayModule, 'consumePendingLinks')
    .mockRejectedValueOnce(error);
  const onError = jest.fn();

  subscriptions.push(deepLinks.subscribe(jest.fn(), onError));
  await flushPromises();

  expect(onError).toHaveBeenCalledWith(error);
});
