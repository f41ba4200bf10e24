const STORAGE_KEY = 'hereabouts.tokens';

export const browserTokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  save: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
