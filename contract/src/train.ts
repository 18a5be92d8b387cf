import { z } from 'zod';
import {
  Channel,
  Done,
  Id,
  pageOf,
  PageQuery,
  ReplyText,
  Sentiment,
  Timestamp,
  typedText,
} from './common.ts';
import { LIMITS } from './limits.ts';
import { Reason } from './reasons.ts';
import { defineRoutes } from './route.ts';

export const BrandVoiceFields = z.object({
  tone: z.enum(['friendly', 'professional', 'playful', 'custom']),
  instructions: typedText(2000),
  guardrails: z.array(typedText(200).min(1)).max(20, 'Use at most 20 guardrails.'),
  /** Empty for the tone's own. `{name}` stands for the person's username. */
  greeting: typedText(40),
  signOff: typedText(40),
  emojiUse: z.enum(['none', 'some', 'lots']),
});
export type BrandVoiceFields = z.infer<typeof BrandVoiceFields>;

export const BrandVoice = BrandVoiceFields.extend({
  accountId: Id,
  writer: z.enum(['built_in', 'model_server']),
});
export type BrandVoice = z.infer<typeof BrandVoice>;

export const UploadType = z.enum(['pdf', 'docx', 'txt', 'csv']);
export type UploadType = z.infer<typeof UploadType>;
/** An `answer` was typed in the app, or remembered from an edited reply. */
export const KnowledgeType = z.enum([...UploadType.options, 'answer']);
export type KnowledgeType = z.infer<typeof KnowledgeType>;
export const KnowledgeStatus = z.enum(['uploading', 'processing', 'ready', 'failed']);
export type KnowledgeStatus = z.infer<typeof KnowledgeStatus>;

/** A file's type, or why it cannot be uploaded. The app asks before uploading, and the server again. */
export function checkUpload(
  name: string,
  sizeBytes: number,
): { type: UploadType } | { refusal: Reason } {
  const type = UploadType.safeParse(name.split('.').at(-1)?.toLowerCase());
  if (!type.success) return { refusal: { code: 'file_type' } };
  return sizeBytes > LIMITS.uploadBytes
    ? { refusal: { code: 'too_large', limit: '10 MB' } }
    : { type: type.data };
}

export const KnowledgeFile = z.object({
  id: Id,
  accountId: Id,
  name: z.string(),
  type: KnowledgeType,
  sizeBytes: z.int(),
  status: KnowledgeStatus,
  chunkCount: z.int(),
  /** The text of an `answer`, whose `name` is its question. */
  answer: z.string().nullable(),
  error: z.string().nullable(),
  indexedPercent: z.int(),
  createdAt: Timestamp,
});
export type KnowledgeFile = z.infer<typeof KnowledgeFile>;

export const AnswerInput = z.object({
  question: typedText(200).min(1, 'Write the question.'),
  answer: typedText(700).min(1, 'Write the answer.'),
});
export type AnswerInput = z.infer<typeof AnswerInput>;

/** A follower's question that was learned when the owner approved this answer to it. */
export const LearnedQuestion = z.object({ id: Id, question: z.string(), answer: z.string() });
export type LearnedQuestion = z.infer<typeof LearnedQuestion>;

export const SandboxInput = z.object({ text: ReplyText, channel: Channel.default('comment') });
export type SandboxInput = z.infer<typeof SandboxInput>;

export const SandboxResult = z.object({
  text: z.string(),
  confidence: z.int(),
  source: z.string().nullable(),
  outcome: z.enum(['post', 'review', 'skip']),
  reason: Reason.nullable(),
  caution: Reason.nullable(),
  sentiment: Sentiment,
  purchaseIntent: z.boolean(),
  flagged: z.boolean(),
});
export type SandboxResult = z.infer<typeof SandboxResult>;

export const trainRoutes = defineRoutes({
  getVoice: {
    method: 'GET',
    path: '/accounts/:id/voice',
    summary: 'The brand voice',
    response: BrandVoice,
  },
  updateVoice: {
    method: 'PUT',
    path: '/accounts/:id/voice',
    summary: 'Change the fields given',
    body: BrandVoiceFields.partial(),
    response: BrandVoice,
  },
  listKnowledge: {
    method: 'GET',
    path: '/accounts/:id/knowledge',
    summary: 'Files, and typed and remembered answers, newest first',
    query: PageQuery,
    response: pageOf(KnowledgeFile),
  },
  uploadKnowledge: {
    method: 'POST',
    path: '/accounts/:id/knowledge',
    summary: 'Upload a PDF, DOCX, TXT or CSV as the multipart field `file`',
    response: KnowledgeFile,
  },
  addAnswer: {
    method: 'POST',
    path: '/accounts/:id/knowledge/answers',
    summary: 'Add a typed question and answer',
    body: AnswerInput,
    response: KnowledgeFile,
  },
  deleteKnowledge: {
    method: 'DELETE',
    path: '/knowledge/:id',
    summary: 'Delete a file with its answers and learned phrasings',
    response: Done,
  },
  listLearned: {
    method: 'GET',
    path: '/accounts/:id/knowledge/learned',
    summary: 'Questions learned from approvals, newest first',
    query: PageQuery,
    response: pageOf(LearnedQuestion),
  },
  forgetLearned: {
    method: 'DELETE',
    path: '/phrasings/:id',
    summary: 'Forget a learned question',
    response: Done,
  },
  runSandbox: {
    method: 'POST',
    path: '/accounts/:id/sandbox',
    summary: 'Preview a reply; nothing is sent or recorded',
    body: SandboxInput,
    response: SandboxResult,
  },
});
