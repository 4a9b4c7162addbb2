export interface TransferProgress {
  transferredBytes: number;
  /** Null when the response has no Content-Length. */
  totalBytes: number | null;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The file's path in `FileStorage`. */
  path: string;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

export interface UploadRequest extends TransferRequest {
  mimeType: string;
  /** The name of the multipart field that carries the file. */
  fileFieldName: string;
  /** The other multipart fields. */
  fields: Record<string, string>;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty for a successful download. */
  body: string;
}

/**
 * Both methods resolve with any HTTP status, and reject on a network failure
 * or when `signal` aborts. A local failure, such as a full disk, rejects with
 * the `AppError` "storage_failed". They apply no timeout and renew no token.
 */
export interface FileTransfer {
  /** Sends a multipart POST request. */
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Writes `path` only after a complete response with status 200. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}
