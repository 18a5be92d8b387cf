import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { ApiError } from '@/lib/api-error';
import { i18n } from '@/lib/i18n';

/** Expo Go lacks the native module, and importing the library without it throws. */
export function hasPasskeys(): boolean {
  return Platform.OS === 'web'
    ? 'PublicKeyCredential' in window
    : requireOptionalNativeModule('ReactNativePasskeys') !== null;
}

/** Has the device answer the server's challenge. Null if the owner backs out. */
export async function answerChallenge(
  kind: 'create' | 'get',
  options: Record<string, unknown>,
): Promise<Record<string, unknown> | null> {
  const library = await import('react-native-passkeys');
  try {
    // The options are WebAuthn's own JSON, made by the server's library.
    const response = await library[kind](options as never);
    return response && { ...response };
  } catch (error: unknown) {
    if (error instanceof Error && /NotAllowed|cancel/i.test(`${error.name} ${error.message}`))
      return null;
    throw new ApiError(i18n.t('common.passkeysDoNotWork'));
  }
}
