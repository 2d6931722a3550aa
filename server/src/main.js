import closeWithGrace from 'close-with-grace';
import { ConfigurationError, readConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main() {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await server.close();
  });
  logger.info({ port: server.port }, 'Listening');
}

try {
  await main();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error.stack);
  process.exit(1);
}
