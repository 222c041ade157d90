import type { OwnMembership, Profile } from '@/api/generated/types.gen';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    email: 'ana@example.com',
    displayName: 'Ana Example',
    role: 'user',
    mode: 'owner',
    focus: [],
    language: 'en',
    aiEligible: false,
    examPrepAccess: false,
    isTrainingOnly: false,
    isMessageEmailEnabled: true,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<OwnMembership> = {}): OwnMembership {
  return {
    workspaceId: 'workspace-1',
    role: 'owner',
    facility: {
      id: 'facility-1',
      name: 'Test Facility',
      city: 'Hialeah',
      county: 'Miami-Dade',
      beds: 6,
      licenseNumber: '90001',
    },
    ...overrides,
  };
}
