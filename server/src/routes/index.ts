import { authRoutes } from './auth';
import { cashRoutes } from './cash';
import { checkRoutes } from './checks';
import { duplicateRoutes } from './duplicates';
import { fhirRoutes } from './fhir';
import { householdChangeRoutes } from './household-changes';
import { householdRoutes } from './households';
import { oversightRoutes } from './oversight';
import { photoRoutes } from './photos';
import { kebeleRoutes } from './kebeles';
import { officerRoutes } from './officers';
import { periodRoutes } from './periods';
import { reportRoutes } from './reports';
import { statusRoutes } from './status';
import { syncRoutes } from './sync';
import type { Feature } from '../http/feature';
import { metaRoutes } from '../http/meta';
import { webRoutes } from '../http/web';

export const FEATURES: readonly Feature[] = [
  metaRoutes,
  statusRoutes,
  webRoutes,
  authRoutes,
  kebeleRoutes,
  periodRoutes,
  officerRoutes,
  syncRoutes,
  householdRoutes,
  householdChangeRoutes,
  fhirRoutes,
  photoRoutes,
  duplicateRoutes,
  oversightRoutes,
  reportRoutes,
  checkRoutes,
  cashRoutes,
];
