import { UNUSED_URL } from '../../integrations/integrationFixtures.js';
import { targetRecord } from './requests.js';

const MANAGERS = ['organization.manage'];

function targetDelivery({ webhook, delivery }) {
  return { params: { id: webhook.id, deliveryId: delivery.id } };
}

export const INTEGRATION_CASES = {
  listApiKeys: { access: MANAGERS },
  createApiKey: {
    access: MANAGERS,
    buildRequest: ({ profile }) => ({ body: { name: 'Payroll', profileId: profile.id } }),
  },
  getApiKey: { access: MANAGERS, buildRequest: targetRecord('apiKey') },
  revokeApiKey: { access: MANAGERS, buildRequest: targetRecord('apiKey') },
  listWebhooks: { access: MANAGERS },
  createWebhook: {
    access: MANAGERS,
    buildRequest: () => ({ body: { url: UNUSED_URL, eventTypes: ['client.created'] } }),
  },
  getWebhook: { access: MANAGERS, buildRequest: targetRecord('webhook') },
  updateWebhook: { access: MANAGERS, buildRequest: targetRecord('webhook', { active: false }) },
  deleteWebhook: { access: MANAGERS, buildRequest: targetRecord('webhook') },
  sendWebhookTest: { access: MANAGERS, buildRequest: targetRecord('webhook') },
  listWebhookDeliveries: { access: MANAGERS, buildRequest: targetRecord('webhook') },
  getWebhookDelivery: { access: MANAGERS, buildRequest: targetDelivery },
  resendWebhookDelivery: { access: MANAGERS, buildRequest: targetDelivery },
};
