import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomEligibility, RoomPost } from '@/api/generated/types.gen';
import { SensitiveDataSheet } from '@/components/safety/sensitive-data-sheet';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useRoomPostForm } from '@/hooks/rooms/use-room-post-form';
import { useSaveRoomPost } from '@/hooks/rooms/use-room-post-mutations';
import { useSensitiveDataCheck } from '@/hooks/safety/use-sensitive-data-check';
import { showToast } from '@/stores/toast';

import { OwnRoomPostMenu } from './own-room-post-menu';
import { RoomEligibilityBanners } from './room-eligibility-banners';
import { RoomPostFields } from './room-post-fields';

interface RoomPostEditorProps {
  eligibility: RoomEligibility;
  /** An open post is edited. A closed one only fills in a new post. */
  initialPost?: RoomPost;
}

export function RoomPostEditor({ eligibility, initialPost }: RoomPostEditorProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [post] = useState(initialPost?.status === 'open' ? initialPost : undefined);
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useRoomPostForm(eligibility, initialPost);
  const savePost = useSaveRoomPost(post?.id);
  const sensitiveDataCheck = useSensitiveDataCheck();

  const submitForm = form.createSubmitHandler((values) => {
    sensitiveDataCheck.checkText(values.notes, () => {
      savePost.mutate(values, {
        onSuccess: () => showToast(t(post ? 'common.saved' : 'rooms.posted')),
        onError: form.showFieldErrors,
      });
    });
  });

  return (
    <Screen
      title={t(post ? 'rooms.editPost' : 'rooms.newPost')}
      backIcon="close"
      offlineDetail={t('rooms.offlineEditor')}
      action={post && <OwnRoomPostMenu post={post} variant="surface" onRemoved={() => setIsRemoved(true)} />}
      footer={
        <Button
          label={t(post ? 'common.save' : 'rooms.publish')}
          isBusy={savePost.isPending}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent isForm>
        <RoomEligibilityBanners isExhaustive={!post} />
        <RoomPostFields control={form.control} eligibility={eligibility} post={post} />
      </ScrollContent>
      <SensitiveDataSheet check={sensitiveDataCheck} />
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={savePost.isSuccess || isRemoved} />
    </Screen>
  );
}
