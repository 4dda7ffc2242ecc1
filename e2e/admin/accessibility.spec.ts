import { chunk } from 'es-toolkit';
import { test } from './fixtures';
import { PAGE_CASES } from './pageCases';
import { checkPageStates } from './pageStates';

const PAGES_PER_TEST = 6;

for (const pageCases of chunk(PAGE_CASES, PAGES_PER_TEST)) {
  const names = pageCases.map(({ name }) => name).join(', ');
  test(`pages are accessible in every state: ${names}`, async ({
    managerPage,
    backend,
    manager,
    allowProblem,
  }) => {
    test.slow();
    allowProblem(/status of 503/);
    for (const pageCase of pageCases)
      await test.step(pageCase.name, () => checkPageStates(managerPage, backend, manager, pageCase));
  });
}
