import { useNavigation } from '@react-navigation/native';
import { addWeeks } from 'date-fns/addWeeks';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import type { AssignModuleResult } from '@/api/generated/types.gen';
import { AssigneeChoices } from '@/components/training/assignee-choices';
import { DueDateField } from '@/components/training/due-date-field';
import { ModuleField } from '@/components/training/module-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useRequestId } from '@/hooks/common/use-request-id';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useFacilityName } from '@/hooks/members/use-facility-name';
import { useMembers } from '@/hooks/members/use-members';
import { useAssignModule } from '@/hooks/training/use-assignment-mutations';
import { formatCalendarDate } from '@/lib/calendar-date';
import { i18n } from '@/locales/i18n';
import type { RouteProps } from '@/navigation/route-params';
import { showToast } from '@/stores/toast';

const DEFAULT_DUE_WEEKS = 2;

const formSchema = z.object({
  moduleId: z.string().min(1, { error: () => i18n.t('training.chooseModule') }),
  dueDate: z.string(),
  userIds: z.array(z.string()).min(1, { error: () => i18n.t('training.chooseAssignee') }),
});

function showResult({ assignedCount, skippedCount }: AssignModuleResult) {
  const assignedText = i18n.t('training.assigned', { count: assignedCount });
  showToast(skippedCount > 0 ? `${assignedText} ${i18n.t('training.skipped', { count: skippedCount })}` : assignedText);
}

export function AssignModuleScreen({ route }: RouteProps<'AssignModule'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspaceId, moduleId = '', userId } = route.params;
  const addRequestId = useRequestId();
  const members = useMembers(workspaceId);
  const assignModule = useAssignModule();
  const { control, formState, createSubmitHandler, showFieldErrors } = useSchemaForm(formSchema, {
    moduleId,
    dueDate: formatCalendarDate(addWeeks(new Date(), DEFAULT_DUE_WEEKS)),
    userIds: userId ? [userId] : [],
  });
  const { field: moduleField } = useController({ control, name: 'moduleId' });
  const { field: dueDateField } = useController({ control, name: 'dueDate' });
  const { field: userIdsField } = useController({ control, name: 'userIds' });
  const { errors, isDirty } = formState;
  const candidates = members.data?.members.filter(({ role }) => role !== 'owner') ?? [];

  const submitForm = createSubmitHandler((values) => {
    const request = { path: { workspaceId }, body: addRequestId(values) };
    assignModule.mutate(request, { onSuccess: showResult, onError: showFieldErrors });
  });

  const fields = (
    <View className="gap-[18px]">
      <ModuleField
        workspaceId={workspaceId}
        value={moduleField.value}
        onChange={moduleField.onChange}
        error={errors.moduleId?.message}
      />
      <DueDateField value={dueDateField.value} onChange={dueDateField.onChange} error={errors.dueDate?.message} />
    </View>
  );
  const emptyState = (
    <EmptyState
      illustration="people"
      title={t('training.noStaffTitle')}
      message={t('training.noStaffMessage')}
      action={{ label: t('members.invite'), onPress: () => navigation.navigate('InviteMember', { workspaceId }) }}
    />
  );

  return (
    <Screen
      title={t('training.assignModule')}
      subtitle={useFacilityName(workspaceId)}
      backIcon="close"
      offlineDetail={t('training.adminOffline')}
      footer={
        candidates.length > 0 && (
          <Button label={t('training.assign')} isBusy={assignModule.isPending} onPress={submitForm} />
        )
      }
    >
      <AssigneeChoices
        query={members}
        members={candidates}
        value={userIdsField.value}
        onChange={userIdsField.onChange}
        error={errors.userIds?.message}
        header={candidates.length > 0 && fields}
        emptyState={emptyState}
      />
      <UnsavedChangesGuard isDirty={isDirty} isSaved={assignModule.isSuccess} />
    </Screen>
  );
}
