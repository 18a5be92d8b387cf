import { defineRoutes } from './route.ts';

export const insightRoutes = defineRoutes({});
