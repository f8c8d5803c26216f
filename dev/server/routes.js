const fs = require('node:fs');
const path = require('node:path');
const { renderPage } = require('./pages');
const { FONT_DIRECTORY, buildThemeCss } = require('./themeCss');

const PAGE_NAMES = { '/': 'host', '/app': 'app', '/seed': 'seed' };
const STATIC_DIRECTORIES = {
  '/fonts': FONT_DIRECTORY,
  '/static': 'dev/static',
  '/sql.js': path.dirname(require.resolve('sql.js')),
};
const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function readStaticFile(pathname) {
  const { dir, base, ext } = path.posix.parse(pathname);
  if (!STATIC_DIRECTORIES[dir] || !CONTENT_TYPES[ext]) {
    return null;
  }
  const filePath = path.join(STATIC_DIRECTORIES[dir], base);
  return fs.existsSync(filePath)
    ? { contentType: CONTENT_TYPES[ext], body: fs.readFileSync(filePath) }
    : null;
}

async function loadResource(url) {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  if (PAGE_NAMES[pathname]) {
    const isProduction = searchParams.get('bundle') === 'production';
    return {
      contentType: 'text/html; charset=utf-8',
      body: renderPage(PAGE_NAMES[pathname], isProduction),
    };
  }
  if (pathname === '/theme.css') {
    return { contentType: CONTENT_TYPES['.css'], body: await buildThemeCss() };
  }
  return readStaticFile(pathname);
}

/** Serves everything but the bundles, which next() leaves to Metro. */
function handleRequest(request, response, next) {
  loadResource(request.url).then(resource => {
    if (!resource) {
      next();
      return;
    }
    response.writeHead(200, {
      'Content-Type': resource.contentType,
      'Cache-Control': 'no-cache',
    });
    response.end(resource.body);
  }, next);
}

module.exports = { handleRequest };
