export default async function stopServer() {
  const { database, server } = globalThis.testServer;
  await server.stop('SIGKILL');
  await database.drop();
}
