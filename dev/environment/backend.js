import { systemClock } from '../../server/src/clock.js';
import { seedOrganization } from '../seed/seed.js';
import { createSettableClock } from '../seed/settableClock.js';
import { startHttpServices } from '../services/httpServices.js';
import { startMailbox } from '../services/mailbox.js';
import { startSimulator } from '../simulator/simulator.js';
import { startApi } from './api.js';
import { connectToDatabase, ensureDatabase, getDatabaseName } from './database.js';
import { SetupError } from './SetupError.js';

/** Fills the staging database at `databaseUrl` with the demo organization as it stands at `seedTime`. */
export async function seedDatabase(settings, databaseUrl, seedTime) {
  console.log(`Seeding ${getDatabaseName(settings.databaseUrl)}…`);
  const startTimeMs = performance.now();
  const clock = createSettableClock(seedTime);
  const databaseClient = await connectToDatabase(databaseUrl);
  // A mailbox of its own keeps the seed's used invites out of the developer's.
  const mailbox = await startMailbox(0);
  const api = await startApi({
    publicUrl: settings.urls.console,
    databaseUrl,
    port: 0,
    host: '127.0.0.1',
    mailbox,
    clock,
  });
  try {
    const { tripCount, reportCount } = await seedOrganization(api, databaseClient);
    const durationSeconds = ((performance.now() - startTimeMs) / 1000).toFixed(1);
    console.log(`Seeded ${tripCount} past trips and ${reportCount} reports in ${durationSeconds} s.`);
  } finally {
    await api.close();
    await Promise.all([mailbox.close(), databaseClient.end()]);
  }
}

/** Starts the stand-ins, the server and the simulator in this process. Resolves to a function that stops them. */
export async function startBackend(settings) {
  const { databaseUrl, ports } = settings;
  const mailbox = await startMailbox(ports.smtp);
  const httpServices = await startHttpServices(ports.services, mailbox);
  await ensureDatabase(databaseUrl, (stagingUrl) => seedDatabase(settings, stagingUrl, systemClock.now()));

  const api = await startApi({
    publicUrl: settings.urls.console,
    databaseUrl,
    port: ports.api,
    mailbox,
    clock: systemClock,
  }).catch((error) => {
    throw new SetupError(
      `The server failed to start: ${error.message}. If a migration changed, run: npm run dev:reset`,
    );
  });
  const simulator = await startSimulator(api);

  return async function stopBackend() {
    await simulator.stop();
    await api.close();
    await Promise.all([httpServices.close(), mailbox.close()]);
  };
}
