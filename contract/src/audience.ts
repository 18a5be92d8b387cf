import { defineRoutes } from './route.ts';

export const audienceRoutes = defineRoutes({});
