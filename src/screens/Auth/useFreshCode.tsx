import {useState} from 'react';
import {ApiError} from '../../api/errors';
import {FreshCodeSheet} from './FreshCodeSheet';

/**
 * For a write that the server may refuse with `verification_required`. The caller renders
 * `freshCodeSheet`; a caller that is itself a sheet renders it among its children.
 */
export function useFreshCode() {
  const [prompt, setPrompt] = useState<{resolve: (isVerified: boolean) => void}>();

  /** Repeats `sendWrite` once the user has entered a code. Dismissing the sheet rethrows the refusal. */
  async function sendWithFreshCode<Result>(sendWrite: () => Promise<Result>): Promise<Result> {
    try {
      return await sendWrite();
    } catch (error) {
      const needsCode = error instanceof ApiError && error.code === 'verification_required';
      if (needsCode && (await promptForCode())) {
        return sendWrite();
      }
      throw error;
    }
  }

  function promptForCode() {
    return new Promise<boolean>(resolve => setPrompt({resolve}));
  }

  const freshCodeSheet = prompt && (
    <FreshCodeSheet onFinished={prompt.resolve} onClose={() => setPrompt(undefined)} />
  );
  return {sendWithFreshCode, freshCodeSheet};
}
