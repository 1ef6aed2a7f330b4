import type { Provider } from "../../domain/model/profile";

/** The session token, kept apart from the saved state and from backups. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** The name that a provider gave, which Apple does only at the first sign-in. */
  readName(provider: Provider): Promise<string | null>;
  writeName(provider: Provider, name: string): Promise<void>;
  clearAll(): Promise<void>;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
