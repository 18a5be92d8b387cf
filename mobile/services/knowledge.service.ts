import { checkUpload, describeReason } from '@reply-agent/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { File as DeviceFile } from 'expo-file-system';
import { call } from '@/lib/api';
import { ApiError } from '@/lib/api-error';

export const knowledgeService = {
  /** Lets the owner pick a file. One of the wrong type or size is refused before any of it is sent. */
  async pickAndUpload(accountId: string): Promise<void> {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return;
    const check = checkUpload(asset.name, asset.file?.size ?? new DeviceFile(asset.uri).size);
    if ('refusal' in check) throw new ApiError(describeReason(check.refusal), null, check.refusal);
    const body = new FormData();
    // React Native's FormData takes a file by its address.
    body.append(
      'file',
      asset.file ??
        ({
          uri: asset.uri,
          name: asset.name,
          type: asset.mimeType ?? 'application/octet-stream',
        } as unknown as Blob),
    );
    await call('uploadKnowledge', { params: { id: accountId }, body });
  },
};
