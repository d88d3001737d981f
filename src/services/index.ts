import { createContext, useContext } from 'react';
import type { CameraServices } from './camera';
import type { CoreServices } from './core';
import type { PlacementServices } from './placement';
import type { SheetServices } from './sheet';
import type { UploadServices } from './upload';
import type { VideoPlayerServices } from './videoPlayer';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export type AppServices = CoreServices &
  SheetServices &
  CameraServices &
  VideoPlayerServices &
  UploadServices &
  PlacementServices;

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
