const { getBundlePath } = require('../../../dev/server/pages');

/** Builds the bundles before the first test, whose timeout a cold build would exceed. */
module.exports = async function buildBundles({ projects: [{ use }] }) {
  for (const pageName of ['app', 'seed', 'host']) {
    const response = await fetch(use.baseURL + getBundlePath(pageName));
    const body = await response.text();
    if (!response.ok) {
      const { message } = JSON.parse(body);
      throw new Error(`The ${pageName} bundle failed to build: ${message}`);
    }
  }
};
