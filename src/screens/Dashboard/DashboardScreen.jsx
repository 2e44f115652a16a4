import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AddPanelButton from '../../components/dashboard/AddPanelButton';
import Banners from '../../components/dashboard/Banners';
import DashboardHero from '../../components/dashboard/DashboardHero';
import EmptyDashboard from '../../components/dashboard/EmptyDashboard';
import PanelList from '../../components/dashboard/PanelList';
import { useInstallationName } from '../../hooks/useInstallationName';
import { usePullToReconnect } from '../../hooks/usePullToReconnect';
import { useServices } from '../../hooks/useRuntime';
import { editDashboard, selectDashboard } from '../../store/slices/dashboards';
import { changeSection } from '../../utils/dashboardEdits';

export default function DashboardScreen({ navigation }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const name = useInstallationName();
  const dashboard = useSelector(selectDashboard);
  const { refreshing, onRefresh } = usePullToReconnect();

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

  const toggleSection = useCallback(
    ({ id, collapsed }) =>
      dispatch(
        editDashboard(old => changeSection(old, id, { collapsed: !collapsed })),
      ),
    [dispatch],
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
