import type { CounterQuestion } from '@coilside/domain';
import { create } from 'zustand';
import { useUnloadPrompt } from '../../../components';
import { registerDeviceData } from '../../../state/deviceData';

interface ReplyDraft {
  productId: string | null;
  note: string;
  /** The question's version when the draft was started. */
  version: number;
}

interface ReplyDraftState {
  draft: ReplyDraft;
  /** False while the question has an answer that the user is not changing. */
  isEditing: boolean;
  updateDraft(changes: Partial<ReplyDraft>): void;
  discardDraft(): void;
}

/** By question id. A draft outlives its pane, because a customer at the curb interrupts it. */
const useReplyDrafts = create<Record<string, ReplyDraft | undefined>>(() => ({}));

function clearDrafts(): void {
  useReplyDrafts.setState({}, true);
}
registerDeviceData('replyDrafts', { clearUserData: clearDrafts, clearAllData: clearDrafts });

export function useReplyDraft({
  id,
  version,
  repliedAt,
  replyPart,
  replyNote,
}: CounterQuestion): ReplyDraftState {
  const storedDraft = useReplyDrafts((drafts) => drafts[id]);
  const draft = storedDraft ?? { productId: replyPart?.product.id ?? null, note: replyNote, version };
  useUnloadPrompt(storedDraft !== undefined);
  return {
    draft,
    isEditing: storedDraft !== undefined || repliedAt === null,
    updateDraft: (changes) => useReplyDrafts.setState({ [id]: { ...draft, ...changes } }),
    discardDraft: () => useReplyDrafts.setState({ [id]: undefined }),
  };
}
