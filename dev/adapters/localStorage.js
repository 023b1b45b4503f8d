const TOKENS_KEY = 'tokens';

export const keyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  saveTokens: async tokens =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
