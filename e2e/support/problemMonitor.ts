import type { BrowserContext } from '@playwright/test';

/** Chromium logs every failed response as an error, but the API's 4xx answers are part of normal use. */
const API_REFUSAL_PATTERN = /Failed to load resource: .* status of 4\d\d .*\/api\//;

export type ProblemMonitor = ReturnType<typeof createProblemMonitor>;

/** Collects console errors, uncaught errors, CSP violations and requests to other origins. */
export function createProblemMonitor() {
  const problems: string[] = [];
  const allowedPatterns = [API_REFUSAL_PATTERN];
  return {
    allowProblem: (pattern: RegExp) => void allowedPatterns.push(pattern),
    listProblems: () =>
      problems.filter((problem) => !allowedPatterns.some((pattern) => pattern.test(problem))),
    async watchContext(context: BrowserContext, expectedOrigin: string) {
      context.on('console', (message) => {
        if (message.type() === 'error')
          problems.push(`Console error: ${message.text()} at ${message.location().url}`);
      });
      context.on('weberror', (webError) =>
        problems.push(`Page error: ${webError.error().stack || webError.error()}`),
      );
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== expectedOrigin) {
          problems.push(`Request to another origin: ${request.url()}`);
        }
      });
      // Chromium does not log a blocked eval whose exception is caught.
      await context.addInitScript(() =>
        addEventListener(
          'securitypolicyviolation',
          ({ violatedDirective, blockedURI, sourceFile, lineNumber }) =>
            console.error(
              `CSP violation: ${violatedDirective} blocked ${blockedURI} in ${sourceFile}:${lineNumber}`,
            ),
        ),
      );
    },
  };
}
