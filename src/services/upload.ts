export interface UploadServices {}
