import { UNUSED_URL } from '../../integrations/integrationFixtures.js';
import { buildRecordRequest } from './requests.js';

const MANAGERS = ['organization.manage'];

function buildDeliveryRequest({ webhook, delivery }) {
  return { params: { id: webhook.id, deliveryId: delivery.id } };
}

export const INTEGRATION_CASES = {
  listApiKeys: { access: MANAGERS },
  createApiKey: {
    access: MANAGERS,
    buildRequest: ({ profile }) => ({ body: { name: 'Payroll', profileId: profile.id } }),
  },
  getApiKey: { access: MANAGERS, buildRequest: buildRecordRequest('apiKey') },
  revokeApiKey: { access: MANAGERS, buildRequest: buildRecordRequest('apiKey') },
  listWebhooks: { access: MANAGERS },
  createWebhook: {
    access: MANAGERS,
    buildRequest: () => ({ body: { url: UNUSED_URL, eventTypes: ['client.created'] } }),
  },
  getWebhook: { access: MANAGERS, buildRequest: buildRecordRequest('webhook') },
  updateWebhook: { access: MANAGERS, buildRequest: buildRecordRequest('webhook', { active: false }) },
  deleteWebhook: { access: MANAGERS, buildRequest: buildRecordRequest('webhook') },
  sendWebhookTest: { access: MANAGERS, buildRequest: buildRecordRequest('webhook') },
  listWebhookDeliveries: { access: MANAGERS, buildRequest: buildRecordRequest('webhook') },
  getWebhookDelivery: { access: MANAGERS, buildRequest: buildDeliveryRequest },
  resendWebhookDelivery: { access: MANAGERS, buildRequest: buildDeliveryRequest },
};
