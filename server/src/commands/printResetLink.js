import { systemClock } from '../clock.js';
import { ConfigurationError, readConfig } from '../config.js';
import { createContext } from '../context.js';
import { createPool } from '../database/pool.js';
import { createLogger } from '../logger.js';
import { emailSchema } from '../schemas/users.js';
import { issueResetCode } from '../services/accountMail.js';

async function printResetLink(emailArgument) {
  const { data: email } = emailSchema.safeParse(emailArgument);
  if (!email) throw new ConfigurationError('Usage: npm run users:reset-link --prefix server -- EMAIL');

  const config = readConfig(process.env);
  const logger = createLogger('error');
  const pool = createPool(config.databaseUrl, logger);
  try {
    const reset = await issueResetCode(createContext({ config, logger, pool, clock: systemClock }), email);
    if (!reset) throw new ConfigurationError(`No active account has the address ${email}`);
    console.log(
      `Link: ${reset.url}\nCode: ${reset.code}\nValid once, until ${reset.expiresAt.toISOString()}`,
    );
  } finally {
    await pool.end();
  }
}

try {
  await printResetLink(process.argv[2]);
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exitCode = 1;
}
