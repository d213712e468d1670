import { Problem } from '../../rules/problems.js';

const RAISED_BY_FUNCTION = 'P0001';

export const statements = (connection) => {
  const all = async (text, ...values) => {
    try {
      return (await connection.query(text, values)).rows;
    } catch (error) {
      throw error.code === RAISED_BY_FUNCTION ? new Problem(error.message) : error;
    }
  };
  return { all, run: all, first: async (...query) => (await all(...query))[0] ?? null };
};
