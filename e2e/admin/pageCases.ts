import type { PageCase } from './pageStates';

/** Every page of the admin. */
export const PAGE_CASES: PageCase[] = [
  { name: 'managers', path: '/people', contentText: 'erin@example.com', dialogButtons: ['Add a manager'] },
];
