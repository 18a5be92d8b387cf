import { LIMITS, type contentRoutes, type trainRoutes } from '@reply-agent/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { products } from '../db/schema/index.ts';
import { syncPosts } from '../pipeline/posts-sync.ts';
import { Refusal } from '../refusal.ts';
import { ownedPage } from '../repositories/rows.ts';
import * as knowledge from '../services/knowledge.service.ts';
import { forgetLearned, listLearned } from '../services/learning.service.ts';
import { clearComment, hideComment, listFlagged } from '../services/moderation.service.ts';
import { deletePlannedPost, listPosts, savePlannedPost } from '../services/posts.service.ts';
import { deleteProduct, saveProduct } from '../services/products.service.ts';
import { getVoice, runSandbox, updateVoice } from '../services/voice.service.ts';
import type { Handlers } from './api.ts';

async function readUpload(request: FastifyRequest): Promise<[name: string, bytes: Buffer]> {
  // One byte over the limit is let in, so that the size check sees a file that was cut short.
  const file = request.isMultipart()
    ? await request.file({
        limits: { fileSize: LIMITS.uploadBytes + 1 },
        throwFileSizeLimit: false,
      })
    : undefined;
  if (!file)
    throw new Refusal(400, {
      code: 'invalid_input',
      detail: 'Send the file as the multipart field "file"',
    });
  return [file.filename, await file.toBuffer()];
}

/** What the agent knows and how it speaks; posts, products and moderation. */
export function contentHandlers(
  ctx: Context,
): Pick<Handlers, keyof typeof trainRoutes | keyof typeof contentRoutes> {
  return {
    getVoice: ({ account }) => getVoice(ctx, account.id),
    updateVoice: ({ account, body }) => updateVoice(ctx, account.id, body),
    runSandbox: ({ account, body }) => runSandbox(ctx, account, body),
    listKnowledge: ({ account, query }) => knowledge.listKnowledge(ctx, account.id, query),
    uploadKnowledge: async ({ account, request }) =>
      knowledge.uploadFile(ctx, account.id, ...(await readUpload(request))),
    addAnswer: ({ account, body }) => knowledge.addAnswer(ctx, account.id, body),
    deleteKnowledge: ({ account, params }) => knowledge.deleteFile(ctx, account.id, params.id),
    listLearned: ({ account, query }) => listLearned(ctx, account.id, query),
    forgetLearned: ({ account, params }) => forgetLearned(ctx, account.id, params.id),

    listPosts: ({ account, query }) => listPosts(ctx, account.id, query),
    syncPosts: ({ account }) => syncPosts(ctx, account),
    planPost: ({ account, body }) => savePlannedPost(ctx, account.id, null, body),
    updatePlannedPost: ({ account, params, body }) =>
      savePlannedPost(ctx, account.id, params.id, body),
    deletePlannedPost: ({ params }) => deletePlannedPost(ctx, params.id),

    listProducts: ({ account, query }) =>
      ownedPage(ctx.db.orm, products, account.id, query, 'newest'),
    createProduct: ({ account, body }) => saveProduct(ctx, account.id, null, body),
    updateProduct: ({ account, params, body }) => saveProduct(ctx, account.id, params.id, body),
    deleteProduct: ({ account, params }) => deleteProduct(ctx, account.id, params.id),

    listFlagged: ({ account, query }) => listFlagged(ctx, account.id, query),
    hideComment: ({ account, params }) => hideComment(ctx, account, params.id),
    clearComment: ({ account, params }) => clearComment(ctx, account.id, params.id),
  };
}
