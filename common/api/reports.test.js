import { createApiClient, FILE_TRANSFER_TIMEOUT_MS } from './client';
import { getPhotoUrl, saveReport, uploadPhoto } from './reports';

function createRecordingClient() {
  const client = createApiClient({ baseUrl: 'https://fleet.example/api', getToken: () => 'token' });
  const requests = [];
  client.defaults.adapter = async (config) => {
    requests.push(config);
    return { status: 200, headers: {}, data: {}, config };
  };
  return { client, requests };
}

describe('uploadPhoto', () => {
  it("sends only the view's bytes, with the file timeout", async () => {
    const { client, requests } = createRecordingClient();

    await uploadPhoto(client, 'report', 'photo', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

    expect([...new Uint8Array(requests[0].data)]).toEqual([2, 3]);
    expect(requests[0].timeout).toBe(FILE_TRANSFER_TIMEOUT_MS);
  });
});

describe('saveReport', () => {
  it.each(['key', undefined])('sends the idempotency key %s', async (idempotencyKey) => {
    const { client, requests } = createRecordingClient();

    await saveReport(client, 'report', { version: 0 }, idempotencyKey);

    expect(requests[0].headers.toJSON()['Idempotency-Key']).toBe(idempotencyKey);
  });
});

describe('getPhotoUrl', () => {
  it("starts at the client's base URL", () => {
    const { client } = createRecordingClient();

    expect(getPhotoUrl(client, { reportId: 'report', id: 'photo' }, 'thumbnail')).toBe(
      'https://fleet.example/api/reports/report/photos/photo?size=thumbnail',
    );
  });
});
