const ENTRY_POINTS = {
  app: 'dev/index',
  host: 'dev/host/index',
  seed: 'dev/seedPage',
};

function getBundlePath(pageName, isProduction = false) {
  const query = `platform=web&dev=${!isProduction}&minify=${isProduction}`;
  return `/${ENTRY_POINTS[pageName]}.bundle?${query}`;
}

function renderPage(pageName, isProduction) {
  const bundlePath = getBundlePath(pageName, isProduction);
  return `<!DOCTYPE html>
<html lang="vi" data-page="${pageName}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nhịp Ngày</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/theme.css" />
    <link rel="stylesheet" href="/static/app.css" />
    <link rel="stylesheet" href="/static/host.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">Nhịp Ngày</div>
    <script src="/static/loadBundle.js" data-bundle="${bundlePath}"></script>
  </body>
</html>`;
}

module.exports = { getBundlePath, renderPage };
