import sql from 'sql-template-tag';

export async function probeRead(database) {
  await database.queryRows(sql`SELECT 1`);
}

/** Changes nothing, but fails as any write does on a read-only database. */
export async function probeWrite(database) {
  await database.queryRows(sql`DELETE FROM migration WHERE false`);
}
