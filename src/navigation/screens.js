import ConnectScreen from '../screens/Connect/ConnectScreen';
import DashboardScreen from '../screens/Dashboard/DashboardScreen';
import InstallationPickerScreen from '../screens/Picker/InstallationPickerScreen';

/** Every screen, by its route's name. */
export const SCREENS = {
  Connect: ConnectScreen,
  Picker: InstallationPickerScreen,
  Dashboard: DashboardScreen,
};
