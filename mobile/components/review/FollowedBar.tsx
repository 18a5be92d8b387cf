import { LIMITS, type Draft } from '@reply-agent/contract';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DraftProgress } from '@/components/review/DraftProgress';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useNow } from '@/hooks/useNow';
import { unfollow, useReview, type Followed } from '@/store/review.store';

const MAX_ROWS = 3;

/** Lets go of an entry once nothing more will happen to it and there has been time to undo or read it. */
function useLetGo(key: string, isOver: boolean): void {
  useEffect(() => {
    const timer = isOver ? setTimeout(() => unfollow(key), LIMITS.undoMs + 1000) : undefined;
    return () => clearTimeout(timer);
  }, [key, isOver]);
}

function FollowedDraft({ decided }: { decided: Draft }): ReactNode {
  const draft = useApi('getDraft', { params: { id: decided.id } }).data ?? decided;
  useLetGo(draft.id, draft.state !== 'approved' && draft.state !== 'edited');
  return draft.state !== 'pending' && <DraftProgress draft={draft} />;
}

function FollowedBatch({ entry }: { entry: Extract<Followed, { label: string }> }): ReactElement {
  const { t } = useTranslation();
  const undo = useAction(() => entry.undo().then(() => unfollow(entry.key)));
  useLetGo(entry.key, true);
  return (
    <View className="flex-row items-center gap-2">
      <Txt size="label" className="flex-1">
        {entry.label}
      </Txt>
      <Button
        look="outlined"
        isSmall
        label={t('review.undo')}
        isBusy={undo.isBusy}
        onPress={undo.run}
      />
    </View>
  );
}

/** The latest decision, and earlier ones while they can be undone. Home lists the rest under "Going out soon". */
export function FollowedBar(): ReactNode {
  const { id } = useAccount();
  const now = useNow(1000);
  const own = useReview((review) => review.followed).filter((entry) => entry.accountId === id);
  const recent = own.filter(
    (entry, index) => now - entry.at < LIMITS.undoMs || index === own.length - 1,
  );
  // An earlier entry must not surface again when the latest one is let go.
  useEffect(() =>
    own.filter((entry) => !recent.includes(entry)).forEach((entry) => unfollow(entry.key)),
  );
  if (recent.length === 0) return null;
  return (
    <ScrollView
      aria-live="polite"
      className="grow-0 border-t border-rule bg-surface"
      style={{ maxHeight: MAX_ROWS * 52 }}
      contentContainerClassName="gap-1 px-4 py-1.5"
    >
      {[...recent]
        .reverse()
        .map((entry) =>
          'draft' in entry ? (
            <FollowedDraft key={entry.key} decided={entry.draft} />
          ) : (
            <FollowedBatch key={entry.key} entry={entry} />
          ),
        )}
    </ScrollView>
  );
}
