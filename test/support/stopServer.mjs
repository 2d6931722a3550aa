export default async function stopServer() {
  const { database, mailbox, server } = globalThis.testServer;
  await server.stop('SIGKILL');
  await mailbox.close();
  await database.drop();
}
