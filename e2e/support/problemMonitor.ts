import type { BrowserContext, ConsoleMessage, Request, WebError } from '@playwright/test';

/** Chromium logs every failed response as an error, but the API's 4xx answers are part of normal use. */
const API_REFUSAL_PATTERN = /Failed to load resource: .* status of 4\d\d .*\/api\//;

export type ProblemMonitor = ReturnType<typeof createProblemMonitor>;

/** Makes every CSP violation a console error. Chromium does not log a blocked eval whose exception is caught. */
export async function logCspViolations(context: BrowserContext) {
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile, lineNumber }) =>
      console.error(
        `CSP violation: ${violatedDirective} blocked ${blockedURI} in ${sourceFile}:${lineNumber}`,
      ),
    ),
  );
}

/** Collects console errors, uncaught errors and requests to other origins. */
export function createProblemMonitor() {
  const problems: string[] = [];
  const allowedPatterns = [API_REFUSAL_PATTERN];
  return {
    allowProblem: (pattern: RegExp) => void allowedPatterns.push(pattern),
    listProblems: () =>
      problems.filter((problem) => !allowedPatterns.some((pattern) => pattern.test(problem))),
    /** Returns the function that stops watching. */
    watchContext(context: BrowserContext, expectedOrigin: string) {
      function checkMessage(message: ConsoleMessage) {
        if (message.type() === 'error')
          problems.push(`Console error: ${message.text()} at ${message.location().url}`);
      }
      function recordError(webError: WebError) {
        problems.push(`Page error: ${webError.error().stack || webError.error()}`);
      }
      function checkRequest(request: Request) {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== expectedOrigin) {
          problems.push(`Request to another origin: ${request.url()}`);
        }
      }
      context.on('console', checkMessage).on('weberror', recordError).on('request', checkRequest);
      return () =>
        context.off('console', checkMessage).off('weberror', recordError).off('request', checkRequest);
    },
  };
}
