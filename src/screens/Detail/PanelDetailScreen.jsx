import { useSelector } from 'react-redux';
import HistoryCard from '../../components/detail/HistoryCard';
import LimitsSummary from '../../components/detail/LimitsSummary';
import UnavailableCard from '../../components/detail/UnavailableCard';
import ValueCard from '../../components/detail/ValueCard';
import HeroButton from '../../components/layout/HeroButton';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import DeletedPanelPage from '../../components/panels/DeletedPanelPage';
import { useCardWidth } from '../../hooks/layout/useCardWidth';
import { useFavouriteToggle } from '../../hooks/panels/useFavouriteToggle';
import { useDeviceName } from '../../hooks/useDeviceName';
import { selectInfo, selectReading } from '../../store/selectors/readings';
import { selectPanel } from '../../store/slices/dashboards';

export default function PanelDetailScreen({ navigation, route }) {
  const panel = useSelector(state => selectPanel(state, route.params.panelId));
  return panel ? (
    <Details key={panel.id} panel={panel} navigation={navigation} />
  ) : (
    <DeletedPanelPage
      title="Panel"
      icon="delete-outline"
      message="It is no longer on this installation’s dashboard."
    />
  );
}

function Details({ panel, navigation }) {
  const { id: panelId, readingId, favourite } = panel;
  const toggleFavourite = useFavouriteToggle(panel);
  const width = useCardWidth();
  const info = useSelector(state => selectInfo(state, readingId));
  const deviceName = useDeviceName(info);
  const isUnavailable = useSelector(
    state => selectReading(state, readingId).presence === 'unavailable',
  );

  const edit = () => navigation.navigate('PanelEditor', { panelId });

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
