import nodemailer from 'nodemailer';
import { isLoopback } from '../config.js';

const TIMEOUT_MS = 10_000;

/** A function that sends `{to, subject, text}`, or null if this server has no way to. */
export const createMailer = ({ mail, local }, print) => {
  if (!mail) return local ? async ({ to, text }) => print(`\nMail to ${to}\n\n${text}\n`) : null;
  const { url, from } = mail;
  const transport = nodemailer.createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback(url.hostname),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return ({ to, subject, text }) =>
    transport.sendMail({ from, to: { name: '', address: to }, subject, text });
};
