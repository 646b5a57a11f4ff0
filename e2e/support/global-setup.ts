import { checkPostgres, createDatabase, dropDatabase, getDatabaseUrl } from '@/dev/local/postgres';
import { startStaticPreview } from '@/dev/local/preview';
import { buildServer, prepareDatabase } from '@/dev/local/server';

/** Serves the preview, and seeds the database of which each test gets a copy. */
export default async function setUpTests(): Promise<() => Promise<void>> {
  checkPostgres();
  buildServer();
  const preview = await startStaticPreview();

  const templateName = `kol_kehila_e2e_${process.pid}`;
  createDatabase(templateName);
  process.on('exit', () => dropDatabase(templateName));
  prepareDatabase(getDatabaseUrl(templateName));

  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_TEMPLATE_DATABASE = templateName;
  return preview.stop;
}
