import { randomUUID } from 'node:crypto';

export function buildUser(overrides) {
  return {
    id: 'patient-1',
    email: 'maya@example.com',
    role: 'patient',
    isEmailVerified: true,
    hasPassword: true,
    language: 'en',
    timeZone: 'America/New_York',
    ...overrides,
  };
}

export function buildClinicianUser(overrides) {
  return buildUser({
    id: 'clinician-user-1',
    email: 'okafor@example.com',
    role: 'clinician',
    ...overrides,
  });
}

export function buildTokens({ lifetimeSeconds = 900 } = {}) {
  const claims = {
    jti: randomUUID(),
    exp: Date.now() / 1000 + lifetimeSeconds,
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { access: `header.${payload}.signature`, refresh: randomUUID() };
}
