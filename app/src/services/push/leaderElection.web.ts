import type { LeaderElection } from './PushChannel';

type ElectionMessage = { type: 'claim'; priority: number } | { type: 'resign' | 'poll' };

/**
 * Over HTTP/1.1 all tabs share six connections per host, so only the most recently opened or shown tab holds
 * one. Web Locks cannot elect that tab: they need HTTPS, and a counter PC may use plain HTTP on a LAN.
 * `onPollNeeded` is called when this tab's role changes, and when the leader has received notifications.
 */
export function joinLeaderElection(userId: string, onPollNeeded: () => void): LeaderElection {
  const channel = new BroadcastChannel(`coilside.notifications.${userId}`);
  const postMessage = (message: ElectionMessage): void => channel.postMessage(message);
  let isLeader = true;
  let priority = 0;

  function claimLeadership(): void {
    isLeader = true;
    // The fraction breaks a tie between tabs that claim in the same millisecond.
    priority = Date.now() + Math.random();
    postMessage({ type: 'claim', priority });
  }

  function resignLeadership(): void {
    if (isLeader) postMessage({ type: 'resign' });
    isLeader = false;
  }

  channel.onmessage = ({ data }: MessageEvent<ElectionMessage>) => {
    if (data.type === 'resign') claimLeadership();
    if (data.type === 'claim') {
      if (!isLeader) return;
      if (data.priority < priority) return postMessage({ type: 'claim', priority });
      isLeader = false;
    }
    onPollNeeded();
  };
  window.addEventListener('pagehide', resignLeadership);
  claimLeadership();

  return {
    isLeader: () => isLeader,
    claimLeadership,
    notifyFollowers: () => postMessage({ type: 'poll' }),
    stop() {
      window.removeEventListener('pagehide', resignLeadership);
      resignLeadership();
      channel.close();
    },
  };
}
