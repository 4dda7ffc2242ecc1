/** Served by the dev entry alone. Answers with the latest emailed code while it is valid, else with null. */
export const SIGN_IN_CODE_PATH = '/dev/sign-in-code';

export interface SignInCode {
  email: string;
  code: string;
}
