import type { SheetServices } from '../../sheet';

export function createSheetServices(): SheetServices {
  return {};
}
