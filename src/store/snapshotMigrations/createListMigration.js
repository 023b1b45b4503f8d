/** Creates the migration of a paged list from that of one item. */
export function createListMigration(migrateItem) {
  return (data, context) => ({
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      items: page.items.map(item => migrateItem(item, context)),
    })),
  });
}
