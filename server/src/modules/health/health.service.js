export async function checkHealth({database}) {
  await database.checkConnection();
  return {status: 'ok'};
}
