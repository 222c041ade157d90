export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the temporary copies written by `shareFile`. Call it at launch and at sign-out. Never throws. */
  deleteSharedFiles: () => void;
  copyText: (text: string) => Promise<void>;
}
