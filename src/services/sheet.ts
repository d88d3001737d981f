export interface SheetServices {}
