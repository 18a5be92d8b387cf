import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductEditor } from '@/components/content/ProductEditor';
import { Editing } from '@/components/shell/EditorScreen';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import { useSavedIn } from '@/hooks/useSaved';

export default function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Editing
      title={t('content.product')}
      query={useSavedIn(usePaged('listProducts', useAccountInput()))}
    >
      {(product) => <ProductEditor product={product} />}
    </Editing>
  );
}
