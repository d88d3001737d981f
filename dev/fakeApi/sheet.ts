import type { Route } from './route';

export function createSheetRoutes(): Route[] {
  return [];
}
