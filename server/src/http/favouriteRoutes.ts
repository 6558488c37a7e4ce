import {
  favouriteRenameSchema,
  favouritesAnswerSchema,
  favouriteSchema,
  idParamsSchema,
  newFavouriteSchema,
} from '@navmap/core';
import type {FastifyRequest} from 'fastify';

import {
  addFavourite,
  deleteFavourite,
  listFavourites,
  renameFavourite,
} from '../accounts/favourites';
import {readAsUser, writeAsUser} from '../accounts/sessions';
import {answers, type Api, NO_CONTENT, type Services} from './api';
import {requiredToken, security} from './caller';
import {found} from './errors';

/** Before the body is read, so that a caller with no token is told that first. */
const onRequest = async (request: FastifyRequest) =>
  void requiredToken(request);

export function addFavouriteRoutes(api: Api, {database, city}: Services) {
  const named = <T extends {placeId: string}>(favourite: T) => ({
    ...favourite,
    placeName: city.current().directory.placeName(favourite.placeId),
  });

  api.get(
    '/favourites',
    {
      schema: {
        summary: "The user's favourites",
        security,
        response: answers({200: favouritesAnswerSchema}),
      },
    },
    request =>
      readAsUser(database, requiredToken(request), async (db, userId) => ({
        favourites: (await listFavourites(db, userId)).map(named),
      })),
  );

  api.post(
    '/favourites',
    {
      onRequest,
      schema: {
        summary: 'Save a place',
        security,
        body: newFavouriteSchema,
        response: answers({201: favouriteSchema}),
      },
    },
    async (request, reply) => {
      const added = await writeAsUser(
        database,
        requiredToken(request),
        async (db, userId) => {
          const favourite = named(await addFavourite(db, userId, request.body));
          found(favourite.placeName, 'place');
          return favourite;
        },
      );
      return reply.code(201).send(added);
    },
  );

  api.patch(
    '/favourites/:id',
    {
      onRequest,
      schema: {
        summary: 'Rename a favourite',
        security,
        params: idParamsSchema,
        body: favouriteRenameSchema,
        response: answers({200: favouriteSchema}),
      },
    },
    request =>
      writeAsUser(database, requiredToken(request), async (db, userId) =>
        named(
          await renameFavourite(
            db,
            userId,
            request.params.id,
            request.body.label,
          ),
        ),
      ),
  );

  api.delete(
    '/favourites/:id',
    {
      schema: {
        summary: 'Delete a favourite',
        security,
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await writeAsUser(database, requiredToken(request), (db, userId) =>
        deleteFavourite(db, userId, request.params.id),
      );
      reply.code(204);
    },
  );
}
