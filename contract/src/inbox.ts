import { defineRoutes } from './route.ts';

export const inboxRoutes = defineRoutes({});
