export interface CryptoProvider {
  createUuid(): string;
  /** Returns the digest in hexadecimal. */
  computeSha256(text: string): Promise<string>;
}
