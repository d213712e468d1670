import { Problem } from '../../rules/problems';

const RETRIED_STATUSES = [401, 408, 429];

/** An answer's body, or its refusal as a Problem with the server's code, message and `status`. */
export const readAnswer = ({ status, data }) => {
  // A Wi-Fi's sign-in page also answers 200, but not with JSON.
  if (status === 200 && data && typeof data === 'object') return data;
  const isCoded = typeof data?.code === 'string' && typeof data.message === 'string';
  const problem = isCoded
    ? Object.assign(new Problem(data.code, data.details), { message: data.message })
    : new Problem('badAnswer', { status });
  throw Object.assign(problem, { status });
};

/** Whether the server refused this very request, so that repeating it would not help. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status);
