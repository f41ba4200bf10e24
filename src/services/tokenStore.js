let storage = null;
let tokensPromise = null;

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

export async function clearTokens() {
  tokensPromise = Promise.resolve(null);
  await storage.clear();
}
