import type { KnowledgeFile } from '@reply-agent/contract';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { LinkRow, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Hint } from '@/components/ui/Txt';
import { useAccount, useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { usePaged } from '@/hooks/useApi';
import { call } from '@/lib/api';
import { knowledgeService } from '@/services/knowledge.service';
import { ask } from '@/store/overlay.store';

const POLL_MS = 1500;

function isSettled({ status, indexedPercent }: KnowledgeFile): boolean {
  return status === 'failed' || (status === 'ready' && indexedPercent === 100);
}

function FileRow({ file }: { file: KnowledgeFile }): ReactElement {
  const { t } = useTranslation();
  const { name, status } = file;
  const remove = useAction(async () => {
    const isSure = await ask({
      title: t('train.deleteNameText', { name }),
      body: t('train.agentForgetsItsAnswers'),
      action: t('common.delete'),
      isDanger: true,
    });
    if (isSure) await call('deleteKnowledge', { params: { id: file.id } });
  });
  const ready = [
    t('train.readyNAnswers', { count: file.chunkCount }),
    !isSettled(file) && t('train.nIndexed', { n: file.indexedPercent }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={name}
      titleLines={2}
      detail={file.answer}
      leading={<Icon name={file.type === 'answer' ? 'chatbox-outline' : 'document-text-outline'} />}
      trailing={
        <IconButton
          icon="trash-outline"
          color="ink-soft"
          label={t('train.deleteName', { name })}
          onPress={remove.run}
        />
      }
    >
      <Hint
        tone={status === 'failed' ? 'danger-ink' : status === 'ready' ? 'good-ink' : 'ink-soft'}
      >
        {status === 'ready' ? ready : (file.error ?? t('train.reading'))}
      </Hint>
    </ListRow>
  );
}

export function KnowledgeList(): ReactElement {
  const { t } = useTranslation();
  const { id } = useAccount();
  const list = usePaged('listKnowledge', useAccountInput());
  const upload = useAction(() => knowledgeService.pickAndUpload(id));
  const isWorking = useIsFocused() && list.data?.some((file) => !isSettled(file));
  const { refetch } = list;
  useEffect(() => {
    const timer = isWorking ? setInterval(refetch, POLL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isWorking, refetch]);
  const header = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isLocal
          className="grow"
          icon="add"
          label={t('train.addAnAnswer')}
          onPress={() => router.push('/answer')}
        />
        <Button
          look="outlined"
          className="grow"
          icon="cloud-upload-outline"
          label={t('train.uploadAFile')}
          isBusy={upload.isBusy}
          onPress={upload.run}
        />
      </View>
      <Hint>{t('train.pdfDocxTxtOr')}</Hint>
      <RowGroup>
        <LinkRow
          icon="school-outline"
          label={t('common.learnedQuestions')}
          onPress={() => router.push('/learned')}
        />
      </RowGroup>
    </>
  );
  return (
    <PagedList
      list={list}
      header={header}
      empty={{
        icon: 'library-outline',
        title: t('train.nothingTaughtYet'),
        hint: t('train.startWithQuestionYou'),
      }}
    >
      {(file) => <FileRow file={file} />}
    </PagedList>
  );
}
