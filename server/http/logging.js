/**
 * Logs carry no member's name or number and no checkout link. An address may hold a search or a
 * link's secret, so only the route's pattern is kept. An error's message or detail may quote a
 * row, so only its kind, code and stack frames are.
 */
export const LOG_OPTIONS = {
  level: 'warn',
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: (error) => ({
      type: error.name,
      code: error.cause?.code ?? error.code,
      stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    }),
  },
};
