import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  discardSentDraft,
  saveMessageDraft,
  useMessageDraftStore,
} from '../../stores/messageDraftStore';
import { getMessageTextError } from '../../utils/chat/messageText';
import { getErrorMessage } from '../../utils/errorMessage';

/**
 * The text of a message or a report: its draft, its validation and its submission.
 *
 * @param {object} options
 * @param {string} options.draftKey
 * @param {(draft: {text: string, requestId: string}) => Promise<object>} options.sendMessage
 * @param {(response: object) => void} [options.onSent] Not called once the screen has closed.
 * @param {number} [options.maxLength]
 * @param {boolean} [options.areOtherFieldsValid]
 */
export function useMessageForm({
  draftKey,
  sendMessage,
  onSent,
  maxLength,
  areOtherFieldsValid = true,
}) {
  const draft = useMessageDraftStore((drafts) => drafts[draftKey]);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const sending = useMutation({
    mutationFn: sendMessage,
    onSuccess: (_response, sentDraft) => discardSentDraft(draftKey, sentDraft),
  });
  const text = draft?.text ?? '';
  const textError = getMessageTextError(text, maxLength);

  function submitForm() {
    const isValid = areOtherFieldsValid && !textError;
    setAreErrorsShown(!isValid);
    if (isValid) {
      sending.mutate(draft, { onSuccess: onSent });
    }
  }

  return {
    text,
    hasDraft: Boolean(draft),
    setText: (nextText) => saveMessageDraft(draftKey, nextText),
    textError: areErrorsShown ? textError : null,
    areErrorsShown,
    submitForm,
    isSending: sending.isPending,
    sendErrorCode: sending.error?.code,
    sendError: getErrorMessage(sending.error),
  };
}
