import { entryFromProduct } from '@reply-agent/agent';
import { formatPrice, type Product, type ProductInput } from '@reply-agent/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { products } from '../db/schema/index.ts';
import { addEntries, removeEntries } from '../repositories/knowledge.repository.ts';
import { found } from '../repositories/rows.ts';
import { changeKnowledge } from './knowledge.service.ts';

/** Adds a product, or with an `id` replaces one. Either way it becomes an answer. */
export function saveProduct(
  ctx: Context,
  accountId: string,
  id: string | null,
  input: ProductInput,
): Promise<Product> {
  return changeKnowledge(ctx, accountId, async (tx) => {
    const product = found(
      await (id
        ? tx.update(products).set(input).where(eq(products.id, id)).returning()
        : tx
            .insert(products)
            .values({ ...input, accountId })
            .returning()),
    );
    await removeEntries(tx, product.id);
    await addEntries(tx, { ...product, name: 'Products' }, [
      entryFromProduct({ name: product.name, price: formatPrice(product) }),
    ]);
    return product;
  });
}

export function deleteProduct(ctx: Context, accountId: string, id: string): Promise<void> {
  return changeKnowledge(ctx, accountId, async (tx) => {
    await removeEntries(tx, id);
    await tx.delete(products).where(eq(products.id, id));
  });
}
