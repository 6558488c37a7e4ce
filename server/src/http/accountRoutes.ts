import {
  codeRequestSchema,
  feedbackRequestSchema,
  LIMITS,
  tokenAnswerSchema,
  verifyRequestSchema,
} from '@navmap/core';

import {readContact} from '../accounts/contact';
import {saveFeedback} from '../accounts/feedback';
import {deleteAccount, endSession} from '../accounts/sessions';
import {sendCode, verifyCode} from '../accounts/signIn';
import {answers, type Api, NO_CONTENT, type Services} from './api';
import {hourlyQuotas, requiredToken, security, tokenIn} from './caller';
import {deliveryChooser} from './deliveryChooser';

export function addSignInRoutes(api: Api, services: Services) {
  const {database, city, log} = services;
  const deliveryFor = deliveryChooser(services);

  api.post(
    '/auth/code',
    {
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const order = {
        contact: await readContact(request.body.contact, city.country()),
        delivery: deliveryFor(request),
        clientQuotas: hourlyQuotas(
          services,
          request,
          'codes',
          LIMITS.codesPerClientPerHour,
        ),
      };
      await sendCode(database, order, log);
      reply.code(204);
    },
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Trade a code for a session token',
        body: verifyRequestSchema,
        response: answers({200: tokenAnswerSchema}),
      },
    },
    async ({body}) => {
      const contact = await readContact(body.contact, city.country());
      return {token: await verifyCode(database, contact, body.code)};
    },
  );

  api.post(
    '/auth/sign-out',
    {schema: {summary: 'Revoke the token', security, response: NO_CONTENT}},
    async (request, reply) => {
      await endSession(database, requiredToken(request));
      reply.code(204);
    },
  );

  api.delete(
    '/account',
    {schema: {summary: 'Delete the account', security, response: NO_CONTENT}},
    async (request, reply) => {
      await deleteAccount(database, requiredToken(request));
      reply.code(204);
    },
  );
}

export function addFeedbackRoute(api: Api, services: Services) {
  api.post(
    '/feedback',
    {
      schema: {
        summary: 'Send feedback to the operating team',
        body: feedbackRequestSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await saveFeedback(services.database, request.body, {
        token: tokenIn(request),
        clientQuotas: hourlyQuotas(
          services,
          request,
          'feedback',
          LIMITS.feedbackPerClientPerHour,
        ),
      });
      reply.code(204);
    },
  );
}
