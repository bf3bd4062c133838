import { createContext, use } from 'react';
import type { Services } from '../types/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Screens must be rendered inside <App>.');
  return services;
}

/** A piece of state that is built on first use, and then shared by the screens and the background task. */
export function perApp<T>(create: (services: Services) => T): (services: Services) => T {
  const built = new WeakMap<Services, T>();
  return (services) => {
    if (!built.has(services)) built.set(services, create(services));
    return built.get(services) as T;
  };
}
