const { expect, test: baseTest } = require('@playwright/test');

const test = baseTest.extend({
  /** Fails the test on a console error, an uncaught exception or a request to another host. */
  browserErrors: [
    async ({ context, baseURL }, use) => {
      const errors = [];
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(`Console error: ${message.text()}`);
        }
      });
      context.on('weberror', webError => {
        errors.push(`Page error: ${webError.error().stack}`);
      });
      await context.route(
        url => url.origin !== baseURL,
        route => {
          errors.push(`Request to another host: ${route.request().url()}`);
          return route.abort();
        },
      );

      await use(errors);

      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { expect, test };
