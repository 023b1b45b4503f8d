import {
  accountDeletionSchema,
  companyDeletionSchema,
  emailChangeSchema,
  passwordChangeSchema,
} from '@tallyday/domain/account/account';
import {codeSchema} from '@tallyday/domain/auth/auth';
import {z} from 'zod';
import {noContentResponse} from '../../lib/routeSchemas.js';
import {runCompanyCommand, runEmployeeCommand} from '../access/commands.js';
import {hashPassword} from '../credentials/password.js';
import {
  changePassword,
  deleteAccount,
  endOtherSessions,
  getAccount,
} from './account.service.js';
import {deleteCompany} from './companyDeletion.service.js';
import {
  confirmEmailChange,
  recordEmailChangeAttempt,
  requestEmailChange,
  requireEmailChange,
} from './emailChange.service.js';
import {confirmPassword} from './passwordConfirmation.js';

const accountSchema = z.object({
  pendingEmail: z.string().nullable(),
  actions: z.array(z.string()),
});

export default async function registerAccountRoutes(server) {
  server.get('/me/account', {
    schema: {
      summary: "Get the caller's unconfirmed address, and what they may delete",
      response: {200: accountSchema},
    },
    handler: ({context}) => getAccount(context),
  });

  server.post('/me/password', {
    schema: {
      summary: "Change the caller's password and end their other sessions",
      body: passwordChangeSchema,
      response: noContentResponse,
    },
    async handler({context, body}) {
      await confirmPassword(context, body, 'currentPassword');
      const passwordHash = await hashPassword(
        body.password,
        context.actor.companyId,
      );
      await runEmployeeCommand(
        context,
        context.actor.id,
        changePassword,
        passwordHash,
      );
    },
  });

  server.delete('/me/other-sessions', {
    schema: {
      summary: "End the caller's other sessions",
      response: noContentResponse,
    },
    handler: ({context}) =>
      runEmployeeCommand(context, context.actor.id, endOtherSessions),
  });

  server.post('/me/email', {
    schema: {
      summary: "Mail a confirmation code to the caller's new address",
      body: emailChangeSchema,
      response: noContentResponse,
    },
    async handler({context, body}) {
      await confirmPassword(context, body);
      await recordEmailChangeAttempt(context);
      await runEmployeeCommand(
        context,
        context.actor.id,
        requestEmailChange,
        body.email,
      );
    },
  });

  server.post('/me/email/confirm', {
    schema: {
      summary: "Change the caller's address with its confirmation code",
      body: codeSchema,
      response: noContentResponse,
    },
    async handler({context, body}) {
      // A wrong code must not lock the company.
      await requireEmailChange(context, body.token);
      await runCompanyCommand(context, confirmEmailChange, body.token);
    },
  });

  server.post('/me/delete', {
    schema: {
      summary: "Delete the caller's sign-in and tell HR",
      body: accountDeletionSchema,
      response: noContentResponse,
    },
    async handler({context, body}) {
      await confirmPassword(context, body);
      await runCompanyCommand(context, deleteAccount);
    },
  });

  server.post('/admin/company/delete', {
    schema: {
      summary: 'Delete the company with all its records and photos',
      body: companyDeletionSchema,
      response: noContentResponse,
    },
    async handler({context, body}) {
      await confirmPassword(context, body);
      await runCompanyCommand(context, deleteCompany, body.companyName);
    },
  });
}
