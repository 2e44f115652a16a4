import Card from '../../components/common/Card';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import About from '../../components/settings/About';
import ClearData from '../../components/settings/ClearData';
import ConnectionCard from '../../components/settings/ConnectionCard';
import DataCard from '../../components/settings/DataCard';
import LinkRow from '../../components/settings/LinkRow';
import ThemeCard from '../../components/settings/ThemeCard';
import UnitsCard from '../../components/settings/UnitsCard';
import WeatherSwitchCard from '../../components/settings/WeatherSwitchCard';
import UpgradeCard from '../../components/upgrade/UpgradeCard';

export default function SettingsScreen({ navigation }) {
  const openBackup = () => navigation.navigate('Backup');

  return (
    <Page title="Settings">
      <PageScroll>
        <ConnectionCard
          onChangeCredentials={() => navigation.navigate('Connect')}
          onSwitch={() => navigation.navigate('Picker')}
        />
        <UpgradeCard />
        <DataCard />
        <WeatherSwitchCard />
        <UnitsCard />
        <ThemeCard />
        <Card title="On this phone">
          <LinkRow
            icon="backup-restore"
            label="Backup"
            detail="Share or restore a dashboard"
            onPress={openBackup}
          />
          <ClearData onBackUp={openBackup} />
        </Card>
        <About />
      </PageScroll>
    </Page>
  );
}
