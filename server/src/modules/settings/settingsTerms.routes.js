import {runCompanyCommand} from '../access/commands.js';
import {createDatedValueSchema} from '../terms/terms.schemas.js';
import {DATED_SETTINGS_FIELDS, settingsSchema} from './settings.schemas.js';
import {removeSettingsTerm} from './settings.service.js';

export default async function registerSettingsTermsRoutes(server) {
  server.delete('/admin/settings/terms/:field/:effectiveDate', {
    schema: {
      summary: "Remove a dated value from the company's settings",
      params: createDatedValueSchema(DATED_SETTINGS_FIELDS),
      response: {200: settingsSchema},
    },
    handler: ({context, params}) =>
      runCompanyCommand(context, removeSettingsTerm, params),
  });
}
