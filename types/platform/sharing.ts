import type { FileLocation } from './storage';

export interface DocumentSharing {
  printToPdf(html: string, destination: FileLocation): Promise<void>;
  /** Resolves when the share sheet closes. On Android the receiver may read the file later. */
  shareFile(location: FileLocation, mimeType: 'application/pdf' | 'text/csv'): Promise<void>;
}

export interface UrlOpener {
  /** Rejects if no app can open `url`. */
  open(url: string): Promise<void>;
}
