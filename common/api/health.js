export function checkHealth(client) {
  return client.get('/health');
}
