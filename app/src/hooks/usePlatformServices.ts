import { createContext, use } from 'react';
import type { PlatformServices } from '../platform/PlatformServices';

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (!services) throw new Error('usePlatformServices requires a PlatformServicesContext provider');
  return services;
}
