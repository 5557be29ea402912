import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { createTemporaryDatabase } from './temporaryDatabase';

/** Migrates once for the whole run. Each test server gets a copy. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  const database = connectDatabase(template.url);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await template.drop();
    throw error;
  } finally {
    await database.$client.end();
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
