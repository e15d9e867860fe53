import { authRoutes } from '../auth/routes';
import { referenceRoutes } from '../reference/routes';
import type { Feature } from './feature';
import { metaRoutes } from './meta';
import { webRoutes } from './web';

export const FEATURES: readonly Feature[] = [metaRoutes, webRoutes, authRoutes, referenceRoutes];
