import { Problem, problemMessage } from '../../rules/problems.js';

// Every other problem is a 400.
const CODES_BY_STATUS = {
  401: ['signedOut', 'wrongCredentials', 'linkInvalid'],
  403: ['adminOnly', 'ownerOnly', 'jobReadOnly', 'wrongPassword', 'signUpClosed'],
  404: [
    'routeNotFound',
    'jobNotFound',
    'recordNotFound',
    'fileNotFound',
    'memberNotFound',
    'inviteWrong',
  ],
  409: [
    'emailTaken',
    'alreadyInCompany',
    'ownsCompany',
    'ownerStays',
    'fileExists',
    'serverRestored',
    'workerLeft',
  ],
  410: ['inviteUsed', 'inviteExpired'],
  413: ['fileTooLarge', 'quotaFull'],
  415: ['fileWrongType'],
  429: ['tooManyAttempts', 'tooManyAtOnce'],
  503: ['mailUnavailable'],
  507: ['serverFull'],
};

const statusOf = (code) =>
  Number(Object.keys(CODES_BY_STATUS).find((key) => CODES_BY_STATUS[key].includes(code)) ?? 400);

const describe = (thrown) => {
  const error = thrown.code === 'ENOSPC' ? new Problem('serverFull') : thrown;
  if (error instanceof Problem) {
    const { code, message, details } = error;
    return { status: statusOf(code), code, message, details };
  }
  // Fastify's own refusals. Their messages can quote the request.
  const status = error.statusCode >= 400 && error.statusCode < 500 ? error.statusCode : 500;
  const code = { 413: 'requestTooLarge', 500: 'serverFault' }[status] ?? 'badRequest';
  return { status, code, message: problemMessage(code) };
};

export const sendError = (error, request, reply) => {
  const { status, ...body } = describe(error);
  if (status >= 500) request.log.error({ err: error.cause ?? error }, 'Request failed');
  if (status === 429) reply.header('retry-after', body.details.seconds);
  return reply.code(status).type('application/json').send(body);
};
