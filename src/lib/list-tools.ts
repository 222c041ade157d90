import type { FocusArea, MemberRole, Mode, Profile } from '@/api/generated/types.gen';
import { TOOL_TILES, type ToolName } from '@/constants/tool-tiles';

const LEADING_TOOLS_BY_MODE: Record<Mode, ToolName[]> = {
  owner: ['library', 'rooms'],
  consultant: ['directory', 'library'],
  placement: ['rooms', 'directory', 'contacts'],
  learning: ['study', 'library'],
};

const TOOLS_BY_FOCUS: Record<FocusArea, ToolName[]> = {
  network: ['network'],
  learning: ['study'],
  staff_training: ['training', 'myTraining'],
  assistant: ['assistant'],
};

/** Returns Home's tools in order. Mode and focus only order them; role, entitlements and memberships filter them. */
export function listTools(
  profile: Pick<Profile, 'mode' | 'focus' | 'role' | 'aiEligible'>,
  memberRoles: MemberRole[],
): ToolName[] {
  const isManaging = memberRoles.some((role) => role !== 'staff');
  const isAvailable: Partial<Record<ToolName, boolean>> = {
    review: profile.role === 'moderator',
    assistant: profile.aiEligible,
    members: isManaging,
    training: isManaging,
    myTraining: memberRoles.some((role) => role !== 'owner'),
  };
  const orderedTools = new Set<ToolName>([
    'review',
    ...(profile.mode ? LEADING_TOOLS_BY_MODE[profile.mode] : []),
    ...profile.focus.flatMap((area) => TOOLS_BY_FOCUS[area]),
    ...(Object.keys(TOOL_TILES) as ToolName[]),
  ]);
  return [...orderedTools].filter((tool) => isAvailable[tool] ?? true);
}
