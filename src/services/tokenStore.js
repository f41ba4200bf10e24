let storage = null;
let tokensPromise = null;
let sessionId = 0;

export function configureTokenStore(tokenStorage) {
  storage = tokenStorage;
  tokensPromise = null;
}

/** Resolve `{accessToken, refreshToken}`, or null when signed out. */
export function getTokens() {
  tokensPromise ??= storage.load().catch(error => {
    // The keychain is unreadable before the first unlock; read it again later.
    tokensPromise = null;
    throw error;
  });
  return tokensPromise;
}

export async function saveTokens({accessToken, refreshToken}) {
  const tokens = {accessToken, refreshToken};
  tokensPromise = Promise.resolve(tokens);
  await storage.save(tokens);
}

/** Return a number that changes at each sign-out, but not at a token refresh. */
export function getSessionId() {
  return sessionId;
}

export async function clearTokens() {
  sessionId += 1;
  tokensPromise = Promise.resolve(null);
  await storage.clear();
}
