import { authRoutes } from '../auth/routes';
import { duplicateRoutes } from '../duplicates/routes';
import { householdRoutes } from '../households/routes';
import { oversightRoutes } from '../oversight/routes';
import { photoRoutes } from '../photos/routes';
import { referenceRoutes } from '../reference/routes';
import { syncRoutes } from '../sync/routes';
import type { Feature } from './feature';
import { metaRoutes } from './meta';
import { webRoutes } from './web';

export const FEATURES: readonly Feature[] = [
  metaRoutes,
  webRoutes,
  authRoutes,
  referenceRoutes,
  syncRoutes,
  householdRoutes,
  photoRoutes,
  duplicateRoutes,
  oversightRoutes,
];
