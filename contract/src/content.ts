import { z } from 'zod';
import { Done, Id, pageOf, PageQuery, Sentiment, Timestamp, typedText } from './common.ts';
import { defineRoutes } from './route.ts';

export const PostState = z.enum(['published', 'scheduled']);
export type PostState = z.infer<typeof PostState>;

export const Post = z.object({
  id: Id,
  accountId: Id,
  platformPostId: z.string().nullable(),
  caption: z.string(),
  thumbUrl: z.string().nullable(),
  permalink: z.string().nullable(),
  publishedAt: Timestamp.nullable(),
  scheduledFor: Timestamp.nullable(),
  state: PostState,
});
export type Post = z.infer<typeof Post>;

export const PlannedPostInput = z.object({
  caption: typedText(2200).min(1, 'Write a caption.'),
  scheduledFor: Timestamp,
});
export type PlannedPostInput = z.infer<typeof PlannedPostInput>;

export const ProductInput = z.object({
  name: typedText(120).min(1, 'Give it a name.'),
  price: z.number('Enter a price, such as 24.50.').min(0, 'A price cannot be negative.').max(1e10),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as USD.'),
  imageUrl: z
    .url({ protocol: /^https?$/, error: 'Enter a web address.' })
    .max(2000)
    .nullable()
    .default(null),
});
export type ProductInput = z.infer<typeof ProductInput>;
export const Product = ProductInput.extend({ id: Id, accountId: Id });
export type Product = z.infer<typeof Product>;

/** A price as the app shows it and the agent quotes it. */
export function formatPrice({ price, currency }: Pick<ProductInput, 'price' | 'currency'>): string {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    ...(Number.isInteger(price) && { maximumFractionDigits: 0, minimumFractionDigits: 0 }),
  }).format(price);
}

export const Comment = z.object({
  id: Id,
  accountId: Id,
  postId: Id.nullable(),
  authorId: Id,
  username: z.string(),
  text: z.string(),
  createdAt: Timestamp,
  flagged: z.boolean(),
  hidden: z.boolean(),
  sentiment: Sentiment,
  purchaseIntent: z.boolean(),
});
export type Comment = z.infer<typeof Comment>;

export const contentRoutes = defineRoutes({
  listPosts: {
    method: 'GET',
    path: '/accounts/:id/posts',
    summary: 'Published posts, newest first, or planned ones, soonest first',
    query: PageQuery.extend({ state: PostState.default('published') }),
    response: pageOf(Post),
  },
  syncPosts: {
    method: 'POST',
    path: '/accounts/:id/posts/sync',
    summary: 'Fetch the newest posts from Instagram now',
    response: Done,
  },
  planPost: {
    method: 'POST',
    path: '/accounts/:id/posts',
    summary: 'Note a planned post; it is never published',
    body: PlannedPostInput,
    response: Post,
  },
  updatePlannedPost: {
    method: 'PUT',
    path: '/posts/:id',
    summary: 'Change a planned post',
    body: PlannedPostInput,
    response: Post,
  },
  deletePlannedPost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a planned post',
    response: Done,
  },
  listProducts: {
    method: 'GET',
    path: '/accounts/:id/products',
    summary: 'Products, newest first',
    query: PageQuery,
    response: pageOf(Product),
  },
  createProduct: {
    method: 'POST',
    path: '/accounts/:id/products',
    summary: 'Add a product, which becomes an answer',
    body: ProductInput,
    response: Product,
  },
  updateProduct: {
    method: 'PUT',
    path: '/products/:id',
    summary: 'Replace a product',
    body: ProductInput,
    response: Product,
  },
  deleteProduct: {
    method: 'DELETE',
    path: '/products/:id',
    summary: 'Delete a product and its answer',
    response: Done,
  },
  listFlagged: {
    method: 'GET',
    path: '/accounts/:id/moderation',
    summary: 'Flagged comments, newest first',
    query: PageQuery,
    response: pageOf(Comment),
  },
  hideComment: {
    method: 'POST',
    path: '/comments/:id/hide',
    summary: 'Hide on Instagram, and withdraw its draft',
    response: Done,
  },
  clearComment: {
    method: 'POST',
    path: '/comments/:id/clear',
    summary: 'Remove the flag',
    response: Done,
  },
});
