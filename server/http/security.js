import cors from '@fastify/cors';
import helmet from 'helmet';

const SELF = "'self'";

export async function secureResponses(app, { publicUrl }) {
  // Over plain HTTP browsers ignore these three, and complain about two of them.
  const https = publicUrl?.startsWith('https:') ?? false;
  // Fastify's own plugin would build this middleware again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its style sheets into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        fontSrc: [SELF, 'data:'],
        mediaSrc: [SELF, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));
  // No cookie is ever set, so another origin's page can do only what its own token allows.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
    maxAge: 7200,
    strictPreflight: false,
  });
}
