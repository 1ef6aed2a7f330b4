import type { Provider } from "../../domain/model/profile";

export interface ProviderToken {
  idToken: string;
  nonce?: string;
  displayName?: string;
}

/** The system's Sign in with Apple and Sign in with Google sheets. */
export interface IdentityProviders {
  isConfigured(provider: Provider): boolean;
  /** Resolves null if the user closes the sheet. */
  requestToken(provider: Provider): Promise<ProviderToken | null>;
  /** With `revoke`, also withdraws the app from the provider where that is possible. */
  signOut(revoke: boolean): Promise<void>;
}
