export function createFakeWidgetStore() {
  const widgetStore = {
    /** The last snapshot written. */
    snapshot: null,

    writeSnapshot: jest.fn(async snapshot => {
      widgetStore.snapshot = JSON.parse(JSON.stringify(snapshot));
    }),
  };
  return widgetStore;
}
