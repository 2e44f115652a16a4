import AlertsScreen from '../screens/Alerts/AlertsScreen';
import ArrangeScreen from '../screens/Arrange/ArrangeScreen';
import SectionsScreen from '../screens/Arrange/SectionsScreen';
import BackupScreen from '../screens/Backup/BackupScreen';
import ConnectScreen from '../screens/Connect/ConnectScreen';
import DashboardScreen from '../screens/Dashboard/DashboardScreen';
import PanelDetailScreen from '../screens/Detail/PanelDetailScreen';
import DiscoveryScreen from '../screens/Discovery/DiscoveryScreen';
import PanelEditorScreen from '../screens/Editor/PanelEditorScreen';
import EnergyScreen from '../screens/Energy/EnergyScreen';
import InstallationPickerScreen from '../screens/Picker/InstallationPickerScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import WeatherScreen from '../screens/Weather/WeatherScreen';

/** Every screen, by its route's name. */
export const SCREENS = {
  Connect: ConnectScreen,
  Picker: InstallationPickerScreen,
  Dashboard: DashboardScreen,
  Discovery: DiscoveryScreen,
  PanelEditor: PanelEditorScreen,
  PanelDetail: PanelDetailScreen,
  Arrange: ArrangeScreen,
  Sections: SectionsScreen,
  Energy: EnergyScreen,
  Alerts: AlertsScreen,
  Weather: WeatherScreen,
  Settings: SettingsScreen,
  Backup: BackupScreen,
};
