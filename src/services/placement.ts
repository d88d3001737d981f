export interface PlacementServices {}
