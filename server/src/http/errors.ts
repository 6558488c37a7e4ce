import {maxHeaderSize, STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';

import {type ErrorBody, LIMITS} from '@navmap/core';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';

import {errorKind, type Log} from '../log';
import {Refusal} from '../Refusal';
import {DatabaseDownError} from '../store/DatabaseDownError';

/** Fastify's own refusals, in our words. */
const FRAMEWORK_REFUSALS: Partial<Record<string, ErrorBody>> = {
  FST_ERR_CTP_BODY_TOO_LARGE: {
    code: 'body_too_large',
    message: `The body is over the limit of ${LIMITS.bodyBytes} bytes.`,
  },
  FST_ERR_CTP_INVALID_MEDIA_TYPE: {
    code: 'not_json',
    message: 'Send the body as application/json.',
  },
};

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof DatabaseDownError) {
    return new Refusal(
      503,
      'database_unavailable',
      error.isFull
        ? "The server's disk is full. Try again later."
        : 'The server cannot reach its database. Try again shortly.',
    );
  }
  if (error.validation) {
    const [{instancePath, message}] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.');
    return new Refusal(
      400,
      'invalid_request',
      `${field || error.validationContext}: ${message}`,
    );
  }
  const {statusCode = 500} = error;
  if (statusCode < 500) {
    const {code, message} = FRAMEWORK_REFUSALS[error.code] ?? {
      code: 'invalid_request',
      message: error.message,
    };
    return new Refusal(statusCode, code, message);
  }
}

/** Where it broke, without the request's own address or the error's message: either may hold a position or a contact. */
function describeFault(error: Error, request: FastifyRequest): string {
  const frames =
    error instanceof DatabaseDownError
      ? []
      : (error.stack?.match(/^ +at .*/gm) ?? []);
  return [
    `${request.method} ${request.routeOptions.url} failed with ${errorKind(error)}`,
    ...frames,
  ].join('\n');
}

export const errorHandler =
  (log: Log) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    let refusal = refusalFor(error);
    if (!refusal || error instanceof DatabaseDownError) {
      log(describeFault(error, request));
    }
    refusal ??= new Refusal(500, 'server_fault', 'The server made a mistake.');
    const {status, code, message, retryAfterS} = refusal;
    if (retryAfterS) {
      reply.header('retry-after', retryAfterS);
    }
    if (status === 401) {
      reply.header('www-authenticate', 'Bearer');
    }
    reply
      .code(status)
      .type('application/json')
      .send({code, message} satisfies ErrorBody);
  };

const UNREADABLE: Partial<Record<string, [number, string]>> = {
  HPE_HEADER_OVERFLOW: [
    431,
    `The address and headers are over the limit of ${maxHeaderSize} bytes.`,
  ],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'The request took too long to arrive.'],
};

/** For what Node refuses before there is a request to answer. */
export function refuseUnreadable(error: ConnectionError, socket: Socket) {
  const [status, message] = UNREADABLE[error.code] ?? [
    400,
    'This is not HTTP.',
  ];
  const body = JSON.stringify({code: 'invalid_request', message});
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

export function found<T>(value: T | null | undefined, what: string): T {
  if (value == null) {
    throw new Refusal(404, 'not_found', `There is no such ${what}.`);
  }
  return value;
}
