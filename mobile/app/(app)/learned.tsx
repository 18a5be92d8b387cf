import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/shell/ListScreen';
import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { usePaged } from '@/hooks/useApi';
import { call } from '@/lib/api';

export default function LearnedScreen(): ReactElement {
  const { t } = useTranslation();
  const forget = useAction((id: string) => call('forgetLearned', { params: { id } }));
  return (
    <ListScreen
      title={t('common.learnedQuestions')}
      list={usePaged('listLearned', useAccountInput())}
      note={t('common.whenYouApproveReply')}
      empty={{
        icon: 'school-outline',
        title: t('common.nothingLearnedYet'),
        hint: t('common.approveRepliesReviewTheir'),
      }}
    >
      {({ id, question, answer }) => (
        <ListRow
          title={question}
          titleLines={3}
          detail={answer}
          trailing={
            <IconButton
              icon="trash-outline"
              color="ink-soft"
              label={t('common.forgetQuestion', { question })}
              onPress={() => forget.run(id)}
            />
          }
        />
      )}
    </ListScreen>
  );
}
