import type { SheetServices } from '../../../src/services/sheet';
import type { StandInContext } from '../context';

export function createSheetStandIns(_context: StandInContext): SheetServices {
  return {};
}
