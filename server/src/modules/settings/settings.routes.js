import {createSettingsChangesSchema} from '@tallyday/domain/settings/settings';
import {z} from 'zod';
import {MAX_CURRENCY_DIGITS} from '../../lib/routeSchemas.js';
import {runCompanyCommand} from '../access/commands.js';
import {createDatedValueSchema} from '../terms/terms.schemas.js';
import {listLocaleOptions} from './locale.js';
import {DATED_SETTINGS_FIELDS, settingsSchema} from './settings.schemas.js';
import {
  editSettings,
  getSettings,
  removeSettingsTerm,
} from './settings.service.js';

export default async function registerSettingsRoutes(server) {
  server.get('/locale-options', {
    config: {isPublic: true},
    schema: {
      summary: 'List the currencies and time zones that a company can use',
      response: {
        200: z.object({
          currencies: z.array(z.object({code: z.string(), name: z.string()})),
          timeZones: z.array(z.string()),
          timeZoneDetails: z.array(
            z.object({
              name: z.string(),
              countryName: z.string().nullable(),
              cities: z.array(z.string()),
              aliases: z.array(z.string()),
            }),
          ),
        }),
      },
    },
    handler: listLocaleOptions,
  });

  server.get('/admin/settings', {
    schema: {
      summary: "Get the company's settings",
      response: {200: settingsSchema},
    },
    handler: ({context}) => getSettings(context),
  });

  server.patch('/admin/settings', {
    schema: {
      summary: "Change the company's settings",
      body: createSettingsChangesSchema(MAX_CURRENCY_DIGITS),
      response: {200: settingsSchema},
    },
    handler: ({context, body}) =>
      runCompanyCommand(context, editSettings, body),
  });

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
