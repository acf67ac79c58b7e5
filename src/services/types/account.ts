export interface TokenStorage {
  getToken(): Promise<string | null>
  setToken(token: string): Promise<void>
  clearToken(): Promise<void>
}

export interface Entitlement {
  /** Opaque proof for `POST /entitlement/refresh`. The server alone decides the tier. */
  receipt: string | null
}

/** `completed` does not imply Plus: send the receipt to the server and read the tier it returns. */
export type BillingResult =
  ({ status: 'completed' } & Entitlement) | { status: 'cancelled' } | { status: 'unavailable' }

/** Each method rejects when the operation fails. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>
  buy(): Promise<BillingResult>
  restore(): Promise<BillingResult>
}

export interface Browser {
  /**
   * Shows a web page in the system's browser sheet until it closes. Resolves with the
   * `lettercalendar://` URL that the page redirected to, or null if the user closed it.
   */
  openPage(url: string): Promise<string | null>
}

export interface Crypto {
  /** 32 secure random bytes as 43 base64url characters: a PKCE verifier or an idempotency key. */
  createRandomString(): string
  /** The SHA-256 digest of `text` in unpadded base64url: a PKCE S256 challenge. */
  hashSha256(text: string): string
}
