import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CreateNetworkPostRequestSchema } from '@/api/generated/schemas.gen';
import type { OwnMembership } from '@/api/generated/types.gen';
import { SensitiveDataSheet } from '@/components/safety/sensitive-data-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CharacterCounter } from '@/components/ui/character-counter';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SelectField } from '@/components/ui/select-field';
import { useClientId } from '@/hooks/common/use-client-id';
import { useDraft } from '@/hooks/common/use-draft';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useCreateNetworkPost } from '@/hooks/network/use-create-network-post';
import { useSensitiveDataCheck } from '@/hooks/safety/use-sensitive-data-check';
import { showToast } from '@/stores/toast';

const { maxLength } = CreateNetworkPostRequestSchema.properties.text;

interface PostFormProps {
  ownerships: OwnMembership[];
  defaultOwnership: OwnMembership;
}

/** The text is a stored draft, so leaving the form loses nothing and needs no question. */
export function PostForm({ ownerships, defaultOwnership }: PostFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const id = useClientId();
  const createPost = useCreateNetworkPost();
  const check = useSensitiveDataCheck();
  const [draft, setDraft] = useDraft('network-post');
  const [chosenWorkspaceId, setChosenWorkspaceId] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { workspaceId, facility } =
    ownerships.find((ownership) => ownership.workspaceId === chosenWorkspaceId) ?? defaultOwnership;
  const text = draft.trim();
  const lengthError = text.length > maxLength ? t('common.maxLength', { count: maxLength }) : undefined;
  const error = text === '' ? t('network.textRequired') : lengthError;

  function finishPost() {
    setDraft('');
    showToast(t('network.published'));
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitPost() {
    setIsSubmitted(true);
    if (error) return;
    // Unlike the callbacks of mutate, the promise also clears the draft when the user has left the screen.
    check.checkText(text, () => {
      createPost.mutateAsync({ path: { workspaceId }, body: { id, text } }).then(finishPost, () => undefined);
    });
  }

  return (
    <Screen
      backIcon="close"
      title={t('network.newPost')}
      offlineDetail={t('network.offline')}
      footer={
        <Button
          label={t('network.publish')}
          isBusy={createPost.isPending}
          isDisabled={!isOnline}
          onPress={submitPost}
        />
      }
    >
      <ScrollContent isForm>
        <Banner tone="warning" icon="shield" message={t('network.privacyNotice')} />
        <SelectField
          label={t('network.postAs')}
          hint={t('common.licenseNotice', { licenseNumber: facility.licenseNumber })}
          options={ownerships.map((ownership) => ({ value: ownership.workspaceId, label: ownership.facility.name }))}
          value={workspaceId}
          onChange={setChosenWorkspaceId}
        />
        <View className="gap-1.5">
          <Field label={t('network.text')} error={isSubmitted ? error : undefined}>
            <Input
              multiline
              label={t('network.text')}
              placeholder={t('network.textPlaceholder')}
              value={draft}
              onChangeText={setDraft}
              isInvalid={isSubmitted && Boolean(error)}
              style={{ minHeight: 200 }}
            />
          </Field>
          <CharacterCounter length={text.length} maxLength={maxLength} />
        </View>
      </ScrollContent>
      <SensitiveDataSheet check={check} />
    </Screen>
  );
}
