import { defineRoutes } from './route.ts';

export const trainRoutes = defineRoutes({});
