import { useNavigation } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, DetailScreen } from '@/components/shell/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { useAction } from '@/hooks/useAction';
import type { Loadable } from '@/hooks/useApi';
import type { Form } from '@/hooks/useForm';
import { ask, notify } from '@/store/overlay.store';
import { goBack } from '@/utils/navigation';

interface EditorScreenProps<Output> extends PropsWithChildren {
  title: string;
  form: Pick<Form<unknown, Output>, 'check' | 'isDirty'>;
  onSave: (input: Output) => Promise<unknown>;
  onDelete?: (() => Promise<unknown>) | undefined;
  saveLabel?: string;
}

/** A form on a screen of its own. It asks before typed text is lost, and stays as it is if saving fails. */
export function EditorScreen<Output>({
  title,
  form,
  onSave,
  onDelete,
  saveLabel,
  children,
}: EditorScreenProps<Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDone = useRef(false);
  const { isDirty } = form;
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isDirty });
    return navigation.addListener('beforeRemove', (event) => {
      if (!isDirty || isDone.current) return;
      event.preventDefault();
      void ask({
        title: t('common.discardYourChanges'),
        action: t('common.discard'),
        isDanger: true,
      }).then((isYes) => isYes && navigation.dispatch(event.data.action));
    });
  }, [navigation, isDirty, t]);

  const finish = useAction(async (work: () => Promise<unknown>) => {
    await work();
    isDone.current = true;
    goBack();
  });
  function handleSave(): void {
    const input = form.check();
    if (input) void finish.run(() => onSave(input));
    else notify(t('common.checkTheMarkedFields'), true);
  }
  async function handleDelete(remove: () => Promise<unknown>): Promise<void> {
    if (
      await ask({
        title: t('common.deleteThis'),
        body: t('common.thisCannotBeUndone'),
        action: t('common.delete'),
        isDanger: true,
      })
    )
      await finish.run(remove);
  }
  return (
    <DetailScreen
      title={title}
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            color="danger-ink"
            label={t('common.delete')}
            onPress={() => handleDelete(onDelete)}
          />
        )
      }
      footer={
        <Button label={saveLabel ?? t('common.save')} isBusy={finish.isBusy} onPress={handleSave} />
      }
    >
      <Body>{children}</Body>
    </DetailScreen>
  );
}

interface EditingProps<T> {
  title: string;
  /** Null when something new is being made. */
  query: Loadable<T> | null;
  children: (saved: T | null) => ReactElement;
}

/** Waits for what is to be edited, so that its form starts from it. */
export function Editing<T>({ title, query, children }: EditingProps<T>): ReactElement {
  if (!query || query.data !== undefined) return children(query?.data ?? null);
  return (
    <DetailScreen title={title}>
      <Loaded query={query}>{children}</Loaded>
    </DetailScreen>
  );
}
