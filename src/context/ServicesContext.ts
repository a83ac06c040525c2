import type { Services } from '../services/types';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
