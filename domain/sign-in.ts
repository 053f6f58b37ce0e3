export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;

export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

/** Catches typing errors early. The server performs the full validation. */
export function isPlausibleEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email);
}

/** Returns the code digits of typed or pasted text, such as "123 456" or a whole sentence. */
export function extractCode(input: string): string {
  const completeCode = input.match(new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`));
  return completeCode?.[0] ?? input.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
