import { noop } from 'es-toolkit';
import type { LeaderElection } from './PushChannel';

/** A phone runs one instance of the app, which is always the leader. */
export function joinLeaderElection(_userId: string, _onPollNeeded: () => void): LeaderElection {
  return { isLeader: () => true, claimLeadership: noop, notifyFollowers: noop, stop: noop };
}
