import type { User } from '../../src/users/user.entity.js';

type SeedAccount = Pick<User, 'email' | 'displayName'> & Partial<User> & { label: string };

/** Fictional people. The dev app offers each one for one-tap sign-in, under its `label`. */
export const SEED_ACCOUNTS = {
  owner: {
    label: 'Owner',
    email: 'marisol@sabal.example',
    displayName: 'Marisol Ortega',
    mode: 'owner',
    focus: ['staff_training', 'assistant'],
    aiEligible: true,
  },
  manager: { label: 'Manager', email: 'andre@sabal.example', displayName: 'Andre Baptiste', mode: 'owner' },
  staff: {
    label: 'Staff',
    email: 'yanelis@sabal.example',
    displayName: 'Yanelis Pardo',
    isCreatedFromStaffInvite: true,
  },
  secondStaff: {
    label: 'Second staff',
    email: 'jean@sabal.example',
    displayName: 'Jean Louissaint',
    isCreatedFromStaffInvite: true,
  },
  agent: {
    label: 'Placement agent',
    email: 'dana@sabal.example',
    displayName: 'Dana Whitlock',
    mode: 'placement',
    focus: ['network'],
  },
  consultant: { label: 'Consultant', email: 'priya@sabal.example', displayName: 'Priya Raman', mode: 'consultant' },
  learner: {
    label: 'Learner',
    email: 'tomas@sabal.example',
    displayName: 'Tomás Ibarra',
    mode: 'learning',
    focus: ['learning'],
    examPrepAccess: true,
    aiEligible: true,
  },
  moderator: {
    label: 'Moderator',
    email: 'helen@sabal.example',
    displayName: 'Helen Okafor',
    mode: 'consultant',
    role: 'moderator',
  },
  otherOwner: { label: 'Other owner', email: 'walter@sabal.example', displayName: 'Walter Brandt', mode: 'owner' },
  expiredOwner: { label: 'Expired license', email: 'rosa@sabal.example', displayName: 'Rosa Quintero', mode: 'owner' },
  newOwner: { label: 'New owner', email: 'celeste@sabal.example', displayName: 'Celeste Marchand', mode: 'owner' },
} satisfies Record<string, SeedAccount>;
