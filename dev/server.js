const path = require('node:path');
const Metro = require('metro');
const { getBundlePath } = require('./server/pages');
const { handleRequest } = require('./server/routes');

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8090;

async function startServer(port) {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port,
  });
  await Metro.runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [handleRequest],
  });

  const origin = `http://${HOST}:${port}`;
  console.log(`Preview: ${origin}/ (building the first bundle)`);
  const response = await fetch(origin + getBundlePath('app'));
  await response.arrayBuffer();
  console.log(
    response.ok ? `Ready: ${origin}/` : `Fix the error and open ${origin}/`,
  );
}

// Babel and Tailwind CSS resolve their configuration from the working directory.
process.chdir(path.resolve(__dirname, '..'));

startServer(Number(process.env.PORT ?? DEFAULT_PORT)).catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to a free port.`
      : error,
  );
  process.exit(1);
});
