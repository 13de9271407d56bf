import { View } from 'react-native';

import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/constants/theme';
import type { CaptainState } from '@/lib/api/generated';
import { useCaptainStateQuery } from '@/lib/captain/captainState';
import { applySteps, useStepQueue } from '@/lib/captain/stepQueue';
import { type OnlineToggle, useOnlineToggle } from '@/lib/captain/useOnlineToggle';

import { ActiveJobPanel } from './ActiveJobPanel';
import { CaptainMap } from './CaptainMap';
import { IdlePanel } from './IdlePanel';
import { MapOverlay } from './MapOverlay';
import { OfferPanel } from './OfferPanel';
import { Panel } from './Panel';
import { ReleaseJobButton } from './ReleaseJobButton';
import { ReportProblemButton } from './ReportProblemButton';
import { ShiftPills } from './ShiftPills';

export function CaptainHomeScreen() {
  const query = useCaptainStateQuery();
  const toggle = useOnlineToggle();
  const steps = useStepQueue((queue) => queue.steps);
  const state = query.data && { ...query.data, job: query.data.job && applySteps(query.data.job, steps) };

  return (
    <Screen>
      <View className="-mb-7 flex-1">
        <CaptainMap state={state} />
        <MapOverlay>{state && <StatePills state={state} toggle={toggle} />}</MapOverlay>
      </View>
      {state ? (
        <StatePanel state={state} toggle={toggle} />
      ) : (
        <Panel>
          <QueryPlaceholder query={query} skeleton={<PanelSkeleton />} />
        </Panel>
      )}
    </Screen>
  );
}

function StatePills({ state: { job, is_online }, toggle }: { state: CaptainState; toggle: OnlineToggle }) {
  if (!job) return <ShiftPills isOnline={is_online} toggle={toggle} />;
  if (job.is_releasable) return <ReleaseJobButton key={job.id} orderId={job.id} />;
  return <ReportProblemButton key={job.id} orderId={job.id} />;
}

function StatePanel({ state, toggle }: { state: CaptainState; toggle: OnlineToggle }) {
  if (state.job) return <ActiveJobPanel key={state.job.id} job={state.job} toggle={toggle} />;
  if (state.offer) return <OfferPanel key={state.offer.id} offer={state.offer} />;
  return <IdlePanel state={state} toggle={toggle} />;
}

function PanelSkeleton() {
  return (
    <SkeletonGroup className="gap-4 pt-1">
      <View className="flex-row items-center gap-3">
        <Skeleton height={64} width={64} radius={32} />
        <View className="flex-1 gap-3">
          <Skeleton height={20} width="50%" />
          <Skeleton height={14} />
        </View>
      </View>
      <Skeleton height={sizes.button} radius={radii.sheet} />
    </SkeletonGroup>
  );
}
