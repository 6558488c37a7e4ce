import {LIMITS} from '@navmap/core';

import type {Contact} from './contact';

export type SendCode = (address: string, code: string) => Promise<void>;
export type Delivery = Partial<Record<Contact['kind'], SendCode>>;

interface DeliverySettings {
  smtpUrl?: string;
  mailFrom?: string;
  smsUrl?: string;
}

/** For the whole send, and short of the app's 10 s, so that the traveller hears the real cause. */
const MAIL_DEADLINE_MS = 8000;
const SMS_DEADLINE_MS = 4000;

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

const wording = (code: string) =>
  `Your sign-in code is ${code}. It works once, within ${LIMITS.codeLifetimeMinutes} minutes.`;

/** The password and the code leave this machine in clear only where the address says so. */
export function mailOptions(url: string) {
  const {hostname, searchParams} = new URL(url);
  const mayBeInClear =
    LOOPBACK_HOST.test(hostname) ||
    searchParams.get('requireTLS') === 'false' ||
    searchParams.get('ignoreTLS') === 'true';
  // A socket that waited for a slow server's goodbye would hold up shut-down.
  return {url, requireTLS: !mayBeInClear, socketCloseTimeout: 0};
}

function byMail(url: string, mailFrom?: string): SendCode {
  const {username, hostname} = new URL(url);
  const user = decodeURIComponent(username);
  const from = mailFrom ?? (user.includes('@') ? user : `navmap@${hostname}`);
  // Loaded only where mail is set up, and now, as at the first sign-in it would hold up routes.
  const loading = import('nodemailer');
  return async (address, code) => {
    const {createTransport} = await loading;
    await createTransport(mailOptions(url)).sendMail({
      from,
      to: {name: '', address},
      subject: 'Your sign-in code',
      text: `${wording(code)}\n\nIf you did not ask for it, ignore this message.\n`,
      signal: AbortSignal.timeout(MAIL_DEADLINE_MS),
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
      signal: AbortSignal.timeout(SMS_DEADLINE_MS),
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
