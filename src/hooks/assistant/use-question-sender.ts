import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  askQuestionMutation,
  getConversationQueryKey,
  listConversationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { useSelectedMembership } from '@/hooks/members/use-selected-membership';
import { useApiClient } from '@/providers/api-provider';

import { useAssistantSetup } from './use-assistant-setup';

export type QuestionSender = ReturnType<typeof useQuestionSender>;

function useAskQuestion() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    ...askQuestionMutation({ client }),
    meta: { skipsInvalidation: true },
    onSuccess: async (conversation, { path }) => {
      const queryKey = getConversationQueryKey({ client, path });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, conversation);
      void queryClient.invalidateQueries({ queryKey: listConversationsQueryKey({ client }) });
    },
    // The server may hold a turn that this phone has not seen: a lost response, or a question from another phone.
    onError: (_error, { path }) => {
      void queryClient.invalidateQueries({ queryKey: getConversationQueryKey({ client, path }) });
    },
  });
}

/** Sends a question to the conversation, or to a new one. A question waits while the model consent is undecided. */
export function useQuestionSender(
  conversationId: string | undefined,
  onSent: (sentConversationId: string, question: string) => void,
) {
  const workspaceId = useSelectedMembership()?.workspaceId;
  const modelConsent = useAssistantSetup().data?.modelConsent;
  const askQuestion = useAskQuestion();
  const [pendingQuestion, setPendingQuestion] = useState<string | null>(null);

  function postQuestion(question: string) {
    const { isError, variables } = askQuestion;
    // A retry repeats the ids, so that a lost response makes no second turn.
    const request =
      isError && variables.body.question === question
        ? variables
        : {
            path: { conversationId: conversationId ?? randomUUID() },
            body: { id: randomUUID(), question, workspaceId },
          };
    askQuestion.mutate(request, { onSuccess: ({ id }) => onSent(id, question) });
  }

  return {
    isSending: askQuestion.isPending,
    sendQuestion: (question: string) => {
      if (askQuestion.isPending) return;
      if (modelConsent === 'undecided') setPendingQuestion(question);
      else postQuestion(question);
    },
    consentSheetProps: {
      isOpen: pendingQuestion !== null,
      onClose: () => setPendingQuestion(null),
      onDecided: () => {
        if (pendingQuestion !== null) postQuestion(pendingQuestion);
      },
    },
  };
}
