function extractMatch(mailText: string, pattern: RegExp): string {
  const value = pattern.exec(mailText)?.[1];
  if (!value) throw new Error(`The mail does not match ${String(pattern)}:\n${mailText}`);
  return value;
}

export function getSignInLink(mailText: string): string {
  return extractMatch(mailText, /^(https?:\S+)$/m);
}

export function getSignInToken(mailText: string): string {
  return extractMatch(mailText, /token=([\w-]+)/);
}

export function getSignInCode(mailText: string): string {
  return extractMatch(mailText, /^(\d{8})$/m);
}

/** Returns the text parts of the mails that maildev received for `email`, oldest first. */
export async function fetchMailTexts(inboxUrl: string, email: string, fetchUrl = fetch): Promise<string[]> {
  const response = await fetchUrl(`${inboxUrl}/api/email?to.address=${encodeURIComponent(email)}`);
  const mails: { text: string }[] = await response.json();
  return mails.map((mail) => mail.text);
}
