import * as matchingRules from '@coilside/domain/matching';

export async function loadMatchingRules(): Promise<typeof matchingRules> {
  return matchingRules;
}
