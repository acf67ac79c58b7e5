import { sha256 } from '@noble/hashes/sha2.js'
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { base64urlnopad } from '@scure/base'

import type { Crypto } from './types'

// RFC 7636 recommends 32 bytes for a PKCE verifier.
const RANDOM_BYTE_COUNT = 32

/** Requires `crypto.getRandomValues`, which `native/index.ts` installs on Hermes. */
export const crypto: Crypto = {
  createRandomString: () => base64urlnopad.encode(randomBytes(RANDOM_BYTE_COUNT)),
  hashSha256: text => base64urlnopad.encode(sha256(utf8ToBytes(text))),
}
