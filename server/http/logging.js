// Addresses carry search words and sign-in codes, and the messages of database and mail errors
// quote what was sent. So a log names the route, and gives an error's kind and place only.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ statusCode: reply.statusCode }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack?.replace(error.message, '').match(/^ {4}at .*/gm),
  }),
};

export const loggerOptions = (level, print) => ({
  level,
  serializers,
  stream: { write: (line) => print(line.trimEnd()) },
  hooks: {
    // With no message of its own, an entry would take the error's.
    logMethod([fields, message, ...rest], method) {
      const quotesError = fields?.err && (!message || message === fields.err.message);
      method.call(this, fields, ...(quotesError ? ['Failed'] : message ? [message, ...rest] : []));
    },
  },
});
