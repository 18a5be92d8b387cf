import { formatPrice } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/shell/ListScreen';
import { Thumbnail } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import { NEW_ID } from '@/hooks/useSaved';

export default function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('common.products')}
      list={usePaged('listProducts', useAccountInput())}
      add={{ label: t('content.addAProduct'), path: `/products/${NEW_ID}` }}
      empty={{
        icon: 'pricetag-outline',
        title: t('content.noProductsYet'),
        hint: t('content.addThemAgentCan'),
      }}
    >
      {(product) => (
        <ListRow
          title={product.name}
          detail={formatPrice(product)}
          leading={<Thumbnail url={product.imageUrl} />}
          onPress={() => router.push(`/products/${product.id}`)}
        />
      )}
    </ListScreen>
  );
}
