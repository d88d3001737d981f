import type { Route } from './route';

export function createPlacementRoutes(): Route[] {
  return [];
}
