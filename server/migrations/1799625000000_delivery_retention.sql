CREATE INDEX webhook_deliveries_creation_index ON webhook_deliveries (created_at);
