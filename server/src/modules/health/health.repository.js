import sql from 'sql-template-tag';

export async function pingDatabase(database) {
  await database.queryRows(sql`SELECT 1`);
}
