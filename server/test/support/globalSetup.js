import { applyMigrations } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';
import { createTemporaryDatabase } from './databases.js';

/** Migrates one template database, which every test file copies. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  await applyMigrations(template.url, createLogger('error'));
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
