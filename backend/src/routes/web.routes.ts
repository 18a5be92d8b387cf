import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { distPath } from '../paths.ts';
import { Refusal } from '../refusal.ts';

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

/** The web app, and the files that tie the phone apps' passkeys to this server. */
export async function webRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Pictures come from Instagram and the owner's shop, and a phone may reach a home server over plain HTTP.
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', 'http:', 'https:'],
        connectSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });

  const { iosAppId, androidApp } = ctx.config;
  app.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: iosAppId ? [iosAppId] : [] },
  }));
  app.get('/.well-known/assetlinks.json', () =>
    androidApp
      ? [
          {
            relation: [
              'delegate_permission/common.get_login_creds',
              'delegate_permission/common.handle_all_urls',
            ],
            target: {
              namespace: 'android_app',
              package_name: androidApp.packageName,
              sha256_cert_fingerprints: [androidApp.certSha256],
            },
          },
        ]
      : [],
  );

  const root = distPath('web');
  const hasWebApp = existsSync(root);
  if (hasWebApp) await app.register(fastifyStatic, { root, preCompressed: true });
  app.addHook('onSend', async (request, reply) => {
    const isHashed = HASHED_FILE.test(request.url) && reply.statusCode === 200;
    reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.setNotFoundHandler((request, reply) => {
    if (
      !hasWebApp ||
      request.method !== 'GET' ||
      request.url.startsWith('/api/') ||
      HASHED_FILE.test(request.url)
    )
      throw new Refusal(404, { code: 'not_found' });
    return reply.sendFile('index.html');
  });
}
