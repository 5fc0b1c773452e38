/** Returns an unsigned ID token, as the Auth emulator issues it. */
export function createUnsignedIdToken(projectId: string, userId: string) {
  const claims = { sub: userId, aud: projectId, iss: `https://securetoken.google.com/${projectId}` };
  const [header, payload] = [{ alg: 'none' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${header}.${payload}.`;
}
