import { isRefusal } from '../isRefusal';

/**
 * `callApi(sendRequest, ...args)` resolves to `{ result }` or `{ refusal }`, and rejects when the request has to be
 * repeated. It also rejects after `stop`, so that a late answer never reaches the next session's cache or queue.
 */
export function createApiCaller(apiClient) {
  let isStopped = false;

  async function callApi(sendRequest, ...requestArguments) {
    const [{ value: result, reason: error }] = await Promise.allSettled([
      sendRequest(apiClient, ...requestArguments),
    ]);
    if (isStopped) throw new Error(`The session closed before ${sendRequest.name} was answered`);
    if (error && !isRefusal(error)) throw error;
    return { result, refusal: error };
  }

  function stopCalls() {
    isStopped = true;
  }

  return { callApi, stop: stopCalls };
}
