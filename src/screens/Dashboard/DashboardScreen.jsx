import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AddPanelButton from '../../components/dashboard/AddPanelButton';
import Banners from '../../components/dashboard/Banners';
import DashboardHero from '../../components/dashboard/DashboardHero';
import EmptyDashboard from '../../components/dashboard/EmptyDashboard';
import PanelList from '../../components/dashboard/PanelList';
import { usePullToReconnect } from '../../hooks/dashboard/usePullToReconnect';
import { useSectionFold } from '../../hooks/dashboard/useSectionFold';
import { useInstallationName } from '../../hooks/useInstallationName';
import { useServices } from '../../hooks/useRuntime';
import { selectDashboard } from '../../store/slices/dashboards';

export default function DashboardScreen({ navigation }) {
  const { haptics } = useServices();
  const name = useInstallationName();
  const dashboard = useSelector(selectDashboard);
  const { refreshing, onRefresh } = usePullToReconnect();
  const toggleSection = useSectionFold();

  const discover = () => navigation.navigate('Discovery');

  const openPanel = useCallback(
    panel => navigation.navigate('PanelDetail', { panelId: panel.id }),
    [navigation],
  );

  const arrange = useCallback(
    panel => {
      haptics.tap();
      navigation.navigate('Arrange', { panelId: panel.id });
    },
    [haptics, navigation],
  );

  return (
    <View style={styles.screen}>
      <DashboardHero
        name={name}
        favourites={dashboard.panels.filter(panel => panel.favourite)}
        onOpen={route => navigation.navigate(route)}
        onOpenPanel={openPanel}
      />
      <PanelList
        dashboard={dashboard}
        onPressPanel={openPanel}
        onLongPressPanel={arrange}
        onToggleSection={toggleSection}
        refreshing={refreshing}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <Banners onReconnect={() => navigation.navigate('Connect')} />
        }
        ListEmptyComponent={<EmptyDashboard onDiscover={discover} />}
      />
      <AddPanelButton onPress={discover} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
