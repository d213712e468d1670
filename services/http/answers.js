import { Problem, PROBLEM_MESSAGES } from '../../rules/problems';

const RETRIED_STATUSES = [401, 408, 429];

/**
 * An answer's body, or a Problem with its `status`. Only a code of our own makes that the server's
 * word. Anything else may be from a gateway or a Wi-Fi's sign-in page, and is a `badAnswer`.
 */
export const readAnswer = ({ status, data }) => {
  if (status === 200 && data && typeof data === 'object') return data;
  const isOurs = Object.hasOwn(PROBLEM_MESSAGES, data?.code) && typeof data.message === 'string';
  const problem = isOurs
    ? Object.assign(new Problem(data.code, data.details), { message: data.message })
    : new Problem('badAnswer', { status });
  throw Object.assign(problem, { status });
};

/** Whether our server refused this very request, so that repeating it would not help. */
export const isRefusal = ({ code, status }) =>
  code !== 'badAnswer' && status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status);

/** A 200 whose body lacks what our server always sends did not come from it. */
export const requireAnswer = (isWhole) => {
  if (!isWhole) throw new Problem('badAnswer', { status: 200 });
};
