import {upsertReminderSetting} from './reminders.repository.js';

export async function saveReminderSetting({database, actor}, setting) {
  await upsertReminderSetting(database, actor, setting.isEnabled);
  return setting;
}
