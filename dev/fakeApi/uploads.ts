import type { Route } from './route';

export function createUploadRoutes(): Route[] {
  return [];
}
