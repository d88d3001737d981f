import type { Route } from './route';

export function createPrivacyRoutes(): Route[] {
  return [];
}
