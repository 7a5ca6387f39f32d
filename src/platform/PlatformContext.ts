import { createRequiredContext } from '../shared/utils/createRequiredContext';
import type { PlatformServices } from './PlatformServices';

export const [PlatformProvider, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformProvider');
