import { useDispatch, useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import HistoryCard from '../../components/detail/HistoryCard';
import LimitsSummary from '../../components/detail/LimitsSummary';
import UnavailableCard from '../../components/detail/UnavailableCard';
import ValueCard from '../../components/detail/ValueCard';
import HeroButton from '../../components/layout/HeroButton';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import { useCardWidth } from '../../hooks/useCardWidth';
import { useServices } from '../../hooks/useRuntime';
import {
  selectDeviceNames,
  selectInfo,
  selectReading,
} from '../../store/selectors/readings';
import { editDashboard, selectPanel } from '../../store/slices/dashboards';
import { changePanel } from '../../utils/dashboardEdits';
import { deviceType } from '../../utils/deviceName';

export default function PanelDetailScreen({ navigation, route }) {
  const panel = useSelector(state => selectPanel(state, route.params.panelId));
  return panel ? (
    <Details key={panel.id} panel={panel} navigation={navigation} />
  ) : (
    <DeletedPanel onLeave={() => navigation.popTo('Dashboard')} />
  );
}

function Details({ panel, navigation }) {
  const { id: panelId, readingId, favourite } = panel;
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const width = useCardWidth();
  const info = useSelector(state => selectInfo(state, readingId));
  const deviceName =
    useSelector(selectDeviceNames)[info.deviceId] ??
    deviceType(info.service).label;
  const isUnavailable = useSelector(
    state => selectReading(state, readingId).presence === 'unavailable',
  );

  const edit = () => navigation.navigate('PanelEditor', { panelId });

  function toggleFavourite() {
    haptics.tap();
    dispatch(
      editDashboard(dashboard =>
        changePanel(dashboard, panelId, { favourite: !favourite }),
      ),
    );
  }

  return (
    <Page
      title={panel.label}
      actions={
        <>
          <HeroButton
            icon={favourite ? 'star' : 'star-outline'}
            label={favourite ? 'Remove from favourites' : 'Add to favourites'}
            onPress={toggleFavourite}
          />
          <HeroButton icon="pencil-outline" label="Edit" onPress={edit} />
        </>
      }
    >
      <PageScroll>
        <ValueCard
          panel={panel}
          source={`${deviceName} · ${info.name}`}
          width={width}
        />
        {isUnavailable && (
          <UnavailableCard deviceName={deviceName} onRelink={edit} />
        )}
        <HistoryCard panel={panel} width={width} />
        <LimitsSummary panel={panel} info={info} />
      </PageScroll>
    </Page>
  );
}

function DeletedPanel({ onLeave }) {
  return (
    <Page title="Panel">
      <PageScroll>
        <EmptyState
          icon="delete-outline"
          title="This panel was deleted"
          message="It is no longer on this installation’s dashboard."
        >
          <ActionButton onPress={onLeave}>Open the dashboard</ActionButton>
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
