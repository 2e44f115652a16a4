import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useInstallationName } from '../../hooks/useInstallationName';
import Card from '../common/Card';
import LinkRow from './LinkRow';

export default function ConnectionCard({ onChangeCredentials, onSwitch }) {
  const email = useSelector(state => state.connection.email);
  const name = useInstallationName();

  return (
    <Card title="Connection">
      <LinkRow
        icon="account-key-outline"
        label="Change credentials"
        detail={email}
        onPress={onChangeCredentials}
      />
      <Divider />
      <LinkRow
        icon="home-battery-outline"
        label="Switch installation"
        detail={name}
        onPress={onSwitch}
      />
    </Card>
  );
}
