import { AttentionPreview } from '@/components/home/attention-preview';
import { FacilityHero } from '@/components/home/facility-hero';
import { GreetingBar } from '@/components/home/greeting-bar';
import { NextStepHero } from '@/components/home/next-step-hero';
import { ToolGrid } from '@/components/home/tool-grid';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenFrame } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useProfile } from '@/hooks/account/use-profile';
import { useMemberships } from '@/hooks/members/use-memberships';

export function HomeScreen() {
  const { mode } = useProfile();
  const memberships = useMemberships();
  const heroSkeleton = (
    <Skeleton>
      <SkeletonBlock className="h-[166px] rounded-hero" />
    </Skeleton>
  );
  return (
    <ScreenFrame header={<GreetingBar />}>
      <ScrollContent>
        <QueryContent query={memberships} skeleton={heroSkeleton}>
          {({ items }) => (items.length > 0 ? <FacilityHero /> : <NextStepHero mode={mode ?? 'owner'} />)}
        </QueryContent>
        <AttentionPreview />
        <ToolGrid />
      </ScrollContent>
    </ScreenFrame>
  );
}
