import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

/** Fastify, with each route's types taken from its zod schemas. */
export type App = Parameters<FastifyPluginAsyncZod>[0];
