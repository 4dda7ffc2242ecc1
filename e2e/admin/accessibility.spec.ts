import { test } from './fixtures';
import { PAGE_CASES } from './pageCases';
import { checkPageStates } from './pageStates';

for (const pageCase of PAGE_CASES) {
  test(`${pageCase.name} is accessible in every state`, async ({
    managerPage,
    backend,
    manager,
    allowProblem,
  }) => {
    test.slow();
    allowProblem(/status of 503/);
    await checkPageStates(managerPage, backend, manager, pageCase);
  });
}
