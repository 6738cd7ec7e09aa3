export type Ownership = 'owned' | 'pending' | 'notOwned';

export type PurchaseResult = 'success' | 'cancelled' | 'pending' | 'error';

/** The app store's one-time unlock. A call rejects when the store could not be asked. */
export interface Billing {
  getState(): Promise<Ownership>;
  /** The price as the store writes it, such as "$9.99". */
  getPrice(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  /** May ask the user to sign in, so only a button calls it. */
  restore(): Promise<Ownership>;
  /** A pending purchase went through, or one was refunded. */
  onChanged(handler: () => void): () => void;
}

/** The store's own rating prompt. The store decides whether it appears. */
export interface Rating {
  request(): Promise<void>;
}
