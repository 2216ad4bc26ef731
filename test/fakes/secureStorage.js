export function createFakeSecureStorage() {
  const items = new Map();

  return {
    getItem: jest.fn(async name => items.get(name) ?? null),
    setItem: jest.fn(async (name, value) => items.set(name, value)),
    removeItem: jest.fn(async name => items.delete(name)),
  };
}
