/** Offline means that the system says so; an unknown state counts as online. */
export interface Network {
  isOffline(): boolean;
  subscribe(onChange: () => void): () => void;
}
