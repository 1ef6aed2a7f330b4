export interface Links {
  /** Opens the address in the system's browser. Rejects if it could not. */
  open(url: string): Promise<void>;
}
