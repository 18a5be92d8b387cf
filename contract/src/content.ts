import { defineRoutes } from './route.ts';

export const contentRoutes = defineRoutes({});
