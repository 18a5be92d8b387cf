import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { DetailScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Hint } from '@/components/ui/Txt';
import type { Paged } from '@/hooks/useApi';

interface ListScreenProps<T> {
  title: string;
  list: Paged<T>;
  empty: EmptyStateProps;
  note?: string;
  /** The button that opens an editor for a new item. */
  add?: { label: string; path: string } | undefined;
  actions?: ReactNode;
  children: (item: T) => ReactElement;
}

/** A screen that is one list. */
export function ListScreen<T extends { id: string }>({
  title,
  note,
  add,
  actions,
  ...props
}: ListScreenProps<T>): ReactElement {
  return (
    <DetailScreen
      title={title}
      actions={actions}
      footer={
        add && <Button isLocal icon="add" label={add.label} onPress={() => router.push(add.path)} />
      }
    >
      <PagedList header={note ? <Hint>{note}</Hint> : undefined} {...props} />
    </DetailScreen>
  );
}
