/** Served by the dev entry alone. Answers this computer with the latest code while it is valid, and others with null. */
export const SIGN_IN_CODE_PATH = '/dev/sign-in-code';

export interface SignInCode {
  email: string;
  code: string;
}
