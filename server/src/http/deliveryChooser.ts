import type {AddressInfo} from 'node:net';

import type {FastifyRequest} from 'fastify';

import {
  consoleDelivery,
  createDelivery,
  type Delivery,
} from '../accounts/delivery';
import type {Services} from './api';

const LOOPBACK = /^(127\.|::1$)/;
const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

/**
 * With no delivery set up, a code is printed only for someone who sits at the server's console.
 * A server on loopback behind a proxy is public, and its console is a log.
 */
export function deliveryChooser({settings, print}: Services) {
  const setUp = createDelivery(settings);
  const isDeployed =
    setUp.email || setUp.phone || settings.trustedProxies.length > 0;
  return ({server, headers}: FastifyRequest): Delivery => {
    const listening = server.server.address() as AddressInfo | null;
    const isPrivate =
      LOOPBACK.test(listening?.address ?? '') &&
      !Object.keys(headers).some(name => PROXY_HEADER.test(name));
    return isPrivate && !isDeployed ? consoleDelivery(print) : setUp;
  };
}
