import { createContext } from 'react';
import type { Services } from '../services';
import type { CaptureServices } from '../services/captureServices';
import { useRequiredContext } from './useRequiredContext';

export const CaptureServicesContext = createContext<CaptureServices | undefined>(undefined);
export const ServicesContext = createContext<Services | undefined>(undefined);

export function useCaptureServices(): CaptureServices {
  return useRequiredContext(CaptureServicesContext, 'CaptureServicesContext');
}

/** For every screen but Identify, which renders before the core has loaded. */
export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
