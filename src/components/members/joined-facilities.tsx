import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnMembership } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useMemberships } from '@/hooks/members/use-memberships';

import { LeaveFacilitySheet } from './leave-facility-sheet';

/** The facilities that the user can leave. */
export function JoinedFacilities() {
  const { t } = useTranslation();
  const [selectedMembership, setSelectedMembership] = useState<OwnMembership | null>(null);
  const memberships = useMemberships().data?.items.filter(({ role }) => role !== 'owner') ?? [];
  if (memberships.length === 0) return null;
  return (
    <Section title={t('members.joinedFacilities', { count: memberships.length })}>
      <RowGroup>
        {memberships.map((membership) => (
          <Row
            key={membership.workspaceId}
            title={membership.facility.name}
            subtitle={[membership.facility.city, t(`common.roles.${membership.role}`)].join(' · ')}
            leading={<IconSquare icon="facility" />}
            action={
              <Button
                variant="secondary"
                size="small"
                label={t('members.leaveShort')}
                accessibilityLabel={t('members.leaveNamed', { name: membership.facility.name })}
                onPress={() => setSelectedMembership(membership)}
              />
            }
          />
        ))}
      </RowGroup>
      {selectedMembership && (
        <LeaveFacilitySheet membership={selectedMembership} onClose={() => setSelectedMembership(null)} />
      )}
    </Section>
  );
}
