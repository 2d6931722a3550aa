/**
 * @import {
 *   CreatedWebhook, CreateWebhook, UpdateWebhook, Webhook, WebhookDelivery, WebhookDeliveryPage, WebhookPage, operations
 * } from './generated/schema'
 */

/**
 * @param {operations['listWebhooks']['parameters']['query']} query
 * @returns {Promise<WebhookPage>}
 */
export function listWebhooks(client, query) {
  return client.get('/webhooks', { params: query });
}

/** @returns {Promise<Webhook>} */
export function getWebhook(client, webhookId) {
  return client.get(`/webhooks/${webhookId}`);
}

/**
 * @param {CreateWebhook} values
 * @returns {Promise<CreatedWebhook>}
 */
export function createWebhook(client, values) {
  return client.post('/webhooks', values);
}

/**
 * @param {UpdateWebhook} changes
 * @returns {Promise<Webhook>}
 */
export function updateWebhook(client, webhookId, changes) {
  return client.patch(`/webhooks/${webhookId}`, changes);
}

export function deleteWebhook(client, webhookId) {
  return client.delete(`/webhooks/${webhookId}`);
}

/** @returns {Promise<WebhookDelivery>} */
export function sendWebhookTest(client, webhookId) {
  return client.post(`/webhooks/${webhookId}/test`);
}

/** @returns {Promise<WebhookDeliveryPage>} */
export function listDeliveries(client, { webhookId, ...query }) {
  return client.get(`/webhooks/${webhookId}/deliveries`, { params: query });
}

/** @returns {Promise<WebhookDelivery>} */
export function getDelivery(client, webhookId, deliveryId) {
  return client.get(`/webhooks/${webhookId}/deliveries/${deliveryId}`);
}

/** @returns {Promise<WebhookDelivery>} */
export function resendDelivery(client, webhookId, deliveryId) {
  return client.post(`/webhooks/${webhookId}/deliveries/${deliveryId}/resend`);
}
