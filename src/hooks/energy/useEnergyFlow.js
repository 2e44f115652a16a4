import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectReading } from '../../store/selectors/readings';
import { selectCatalog } from '../../store/slices/catalogs';
import { measure } from '../../utils/energy/amounts';
import { readFlow } from '../../utils/energy/flow';
import { planFlow } from '../../utils/energy/flowPlan';
import { useScan } from '../useScan';
import { useWatch } from '../useWatch';

const selectIsLive = state => state.live.feed === 'live';

/** `{flow, plan, isScanned, scan}`. It scans unasked only if that was never done. */
export function useEnergyFlow() {
  const { plan, isScanned, scan } = useFlowPlan();
  const readings = useWatchedReadings(plan.readingIds);
  const isLive = useSelector(selectIsLive);
  const flow = useMemo(
    () => readFlow(plan, readings, isLive),
    [plan, readings, isLive],
  );
  return { flow, plan, isScanned, scan };
}

/** The main battery's charge, `{value, presence, measuredAt}`, and no other reading. */
export function useChargeNow() {
  const { charge } = useFlowPlan().plan.terms;
  const readings = useWatchedReadings(charge.flatMap(({ ids }) => ids));
  return measure(charge, readings, useSelector(selectIsLive));
}

function useFlowPlan() {
  const catalog = useSelector(selectCatalog);
  const isScanned = catalog.scannedAt !== null;
  const scan = useScan({ enabled: !isScanned });
  const plan = useMemo(() => planFlow(catalog), [catalog]);
  return { plan, isScanned, scan };
}

function useWatchedReadings(ids) {
  useWatch(useIsFocused() ? ids : []);
  return useSelector(
    state => Object.fromEntries(ids.map(id => [id, selectReading(state, id)])),
    areSameReadings,
  );
}

function areSameReadings(before, after) {
  return Object.keys({ ...before, ...after }).every(id =>
    shallowEqual(before[id], after[id]),
  );
}
