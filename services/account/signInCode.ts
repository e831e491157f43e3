export const SIGN_IN_CODE_LENGTH = 6;

/** The code's digits in typed or pasted text. NFKC converts full-width digits to ASCII. */
export function extractSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
