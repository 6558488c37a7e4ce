import {LIMITS} from '@navmap/core';

import type {Contact} from './contact';

export type SendCode = (address: string, code: string) => Promise<void>;
export type Delivery = Partial<Record<Contact['kind'], SendCode>>;

export interface DeliverySettings {
  smtpUrl?: string;
  mailFrom?: string;
  smsUrl?: string;
}

/** Short of the app's 10 s, so that the traveller hears the real cause. */
const SEND_TIMEOUT_MS = 4000;

const wording = (code: string) =>
  `Your sign-in code is ${code}. It works once, within ${LIMITS.codeLifetimeMinutes} minutes.`;

function byMail(url: string, mailFrom?: string): SendCode {
  const {username, hostname} = new URL(url);
  const user = decodeURIComponent(username);
  const from = mailFrom ?? (user.includes('@') ? user : `navmap@${hostname}`);
  const options = {
    url,
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  };
  return async (address, code) => {
    // Loaded at the first use, as it would slow every start.
    const {createTransport} = await import('nodemailer');
    await createTransport(options).sendMail({
      from,
      to: {name: '', address},
      subject: 'Your sign-in code',
      text: `${wording(code)}\n\nIf you did not ask for it, ignore this message.\n`,
    });
  };
}

function bySms(gateway: string): SendCode {
  // fetch refuses an address that holds a password, so it moves to a header.
  const url = new URL(gateway);
  const headers = new Headers({'content-type': 'application/json'});
  if (url.username || url.password) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set(
      'authorization',
      `Basic ${Buffer.from(login).toString('base64')}`,
    );
    url.username = url.password = '';
  }
  return async (to, code) => {
    const answer = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({to, text: wording(code)}),
      redirect: 'manual',
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    await answer.body?.cancel();
    if (!answer.ok) {
      throw Object.assign(new Error('The SMS gateway refused the message'), {
        code: `HTTP ${answer.status}`,
      });
    }
  };
}

export function createDelivery(settings: DeliverySettings): Delivery {
  const {smtpUrl, mailFrom, smsUrl} = settings;
  return {
    email: smtpUrl ? byMail(smtpUrl, mailFrom) : undefined,
    phone: smsUrl ? bySms(smsUrl) : undefined,
  };
}

export function consoleDelivery(print: (line: string) => void): Delivery {
  const send: SendCode = async (_address, code) =>
    print(`Sign-in code: ${code}`);
  return {email: send, phone: send};
}
