export type SharedFileType = 'pdf' | 'csv' | 'backup';

export interface Sharer {
  /** Opens the system share sheet. It resolves in the same way if the user cancels. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}
