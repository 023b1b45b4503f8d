import {
  forgotPasswordSchema,
  loginSchema,
  registrationSchema,
  setPasswordSchema,
} from '@tallyday/domain/auth/auth';
import {z} from 'zod';
import {noContentResponse} from '../../lib/routeSchemas.js';
import {personSchema} from '../people/people.schemas.js';
import {
  logIn,
  registerCompany,
  requestPasswordReset,
  setPassword,
} from './auth.service.js';
import {endSession, refreshSession} from './session.service.js';

const config = {isPublic: true};

const refreshTokenSchema = z.object({
  refreshToken: z.string('Send the refresh token.'),
});

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  employee: personSchema,
});

export default async function registerAuthRoutes(server) {
  server.post('/auth/register-company', {
    config,
    schema: {
      summary: 'Register a company and its first HR administrator',
      body: registrationSchema,
      response: {201: tokensSchema},
    },
    handler: ({context, body, ip}) => registerCompany(context, body, ip),
  });

  server.post('/auth/login', {
    config,
    schema: {
      summary: 'Sign in',
      body: loginSchema,
      response: {200: tokensSchema},
    },
    handler: ({context, body, ip}) => logIn(context, body, ip),
  });

  server.post('/auth/refresh', {
    config,
    schema: {
      summary: 'Exchange a refresh token for new tokens',
      body: refreshTokenSchema,
      response: {200: tokensSchema},
    },
    handler: ({context, body}) => refreshSession(context, body.refreshToken),
  });

  server.post('/auth/set-password', {
    config,
    schema: {
      summary: 'Set a password with an invitation or reset code',
      body: setPasswordSchema,
      response: {200: tokensSchema},
    },
    handler: ({context, body, ip}) => setPassword(context, body, ip),
  });

  server.post('/auth/forgot-password', {
    config,
    schema: {
      summary: 'Mail a reset code, if the address is known',
      body: forgotPasswordSchema,
      response: noContentResponse,
    },
    handler: ({context, body}) => requestPasswordReset(context, body),
  });

  server.post('/auth/logout', {
    config,
    schema: {
      summary: 'Revoke the session of a refresh token',
      body: refreshTokenSchema,
      response: noContentResponse,
    },
    handler: ({context, body}) => endSession(context, body.refreshToken),
  });
}
