import {
  LIMITS,
  loginSchema,
  requiredText,
  type TimezonesReply,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {allow} from '../http/access';
import type {Services} from '../services';
import {forgotPassword, resetPassword} from './passwordReset';
import {signInWithPassword} from './signIn';
import {confirmSignUp, signUp} from './signUp';
import {findCities} from './timezones';

const MAILED = {status: 'mailed'};

const cityQuery = z.object({
  search: requiredText(LIMITS.nameChars, 'Enter a city'),
});

export function accountRoutes(app: FastifyInstance, services: Services): void {
  const anyone = allow('anyone');

  app.get(
    '/auth/timezones',
    anyone,
    async ({query}): Promise<TimezonesReply> => ({
      cities: findCities(cityQuery.parse(query).search),
    }),
  );
  app.post('/auth/signup', anyone, request =>
    signUp(services, request).then(() => MAILED),
  );
  app.post('/auth/verify', anyone, request => confirmSignUp(services, request));
  app.post('/auth/login', anyone, ({body, ip}) =>
    signInWithPassword(services, loginSchema.parse(body), ip),
  );
  app.post('/auth/forgot-password', anyone, request =>
    forgotPassword(services, request).then(() => MAILED),
  );
  app.post('/auth/reset-password', anyone, request =>
    resetPassword(services, request),
  );
}
