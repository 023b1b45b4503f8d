import {mapValues} from '@tallyday/domain/common/collections';
import {z} from 'zod';
import {reminderSettingSchema} from '../approvals/approvals.schemas.js';
import {delegationsSchema} from '../delegation/delegation.schemas.js';
import {personSchema} from '../people/people.schemas.js';
import {scheduleHistorySchema} from '../schedules/schedules.schemas.js';
import {CATALOGS} from '../settings/catalogs.js';
import {companySchema, settingsSchema} from '../settings/settings.schemas.js';
import {getProfile} from './profile.service.js';

const profileSchema = z.object({
  employee: personSchema,
  permissions: z.array(z.string()),
  ...delegationsSchema.shape,
  approvalReminders: reminderSettingSchema,
  scheduleHistory: scheduleHistorySchema,
  company: companySchema,
  settings: settingsSchema,
  ...mapValues(CATALOGS, ({entrySchema}) => z.array(entrySchema)),
});

export default async function registerProfileRoutes(server) {
  server.get('/me', {
    schema: {
      summary: 'Get the caller and everything that the forms need offline',
      response: {200: profileSchema},
    },
    handler: ({context}) => getProfile(context),
  });
}
