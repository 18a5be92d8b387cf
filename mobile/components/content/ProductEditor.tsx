import { ProductInput, type Product } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { useAccountInput } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';

/** Takes a decimal comma, but not "1,200", which could mean either of two prices. */
function toPrice(text: string): number {
  return /^\d+([.,]\d{1,2})?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

export function ProductEditor({ product }: { product: Product | null }): ReactElement {
  const { t } = useTranslation();
  const account = useAccountInput();
  const form = useForm(
    ProductInput,
    {
      name: product?.name ?? '',
      price: String(product?.price ?? ''),
      currency: product?.currency ?? 'USD',
      imageUrl: product?.imageUrl ?? '',
    },
    (values) => ({
      ...values,
      price: toPrice(values.price),
      imageUrl: values.imageUrl.trim() || null,
    }),
  );
  const saved = product && { params: { id: product.id } };
  return (
    <EditorScreen
      title={t('content.product')}
      form={form}
      onDelete={saved ? () => call('deleteProduct', saved) : undefined}
      onSave={(body) =>
        saved
          ? call('updateProduct', { ...saved, body })
          : call('createProduct', { ...account, body })
      }
    >
      <Card>
        <Field label={t('common.name')} {...form.field('name')} />
        <Field label={t('content.price')} inputMode="decimal" {...form.field('price')} />
        <Field
          label={t('content.currency')}
          autoCapitalize="characters"
          maxLength={3}
          {...form.field('currency')}
        />
        <Field
          label={t('content.imageAddress')}
          inputMode="url"
          autoCapitalize="none"
          {...form.field('imageUrl')}
        />
      </Card>
    </EditorScreen>
  );
}
