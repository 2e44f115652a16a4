import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { CARD_RADIUS } from '../../config/layout';
import { useUnreadAlerts } from '../../hooks/alerts/useUnreadAlerts';
import HeroButton from '../layout/HeroButton';
import LayoutDialog from './LayoutDialog';
import UnreadCount from './UnreadCount';

/** The Dashboard's overflow menu. `onOpen` gets the name of a route. */
export default function MoreMenu({ onOpen }) {
  const unread = useUnreadAlerts();
  const hasWeather = useSelector(state => state.settings.weatherEnabled);
  /** null | 'menu' | 'layout' */
  const [showing, setShowing] = useState(null);
  const close = () => setShowing(null);
  const open = route => () => {
    close();
    onOpen(route);
  };

  return (
    <View>
      <HeroButton
        icon="dots-vertical"
        label="More options"
        accessibilityHint={unreadHint(unread)}
        onPress={() => setShowing('menu')}
      />
      <UnreadCount count={unread} style={styles.onButton} />
      {showing === 'menu' && (
        <Menu
          visible
          onDismiss={close}
          anchor={<View style={styles.anchor} />}
          contentStyle={styles.menu}
        >
          <View role="menu">
            <Item
              title="Sections"
              leadingIcon="format-list-group"
              onPress={open('Sections')}
            />
            <Item
              title="Layout"
              leadingIcon="view-grid-outline"
              onPress={() => setShowing('layout')}
            />
            <Item
              title="Energy"
              leadingIcon="lightning-bolt-outline"
              onPress={open('Energy')}
            />
            <View>
              <Item
                title="Alerts"
                leadingIcon="bell-outline"
                accessibilityLabel={
                  unread > 0 ? `Alerts, ${unread} unread` : 'Alerts'
                }
                onPress={open('Alerts')}
              />
              <UnreadCount count={unread} style={styles.onItem} />
            </View>
            {hasWeather && (
              <Item
                title="Weather & Map"
                leadingIcon="weather-partly-cloudy"
                onPress={open('Weather')}
              />
            )}
            <Item
              title="Settings"
              leadingIcon="cog-outline"
              onPress={open('Settings')}
            />
          </View>
        </Menu>
      )}
      {showing === 'layout' && <LayoutDialog onClose={close} />}
    </View>
  );
}

const unreadHint = count => (count > 0 ? `Unread alerts: ${count}` : undefined);

function Item(props) {
  return (
    <Menu.Item
      accessibilityLabel={props.title}
      containerStyle={styles.item}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Paper waits for its anchor to have a size.
  anchor: { height: 1 },
  menu: { borderRadius: CARD_RADIUS },
  item: { alignItems: 'center' },
  onButton: { top: 2, right: 0 },
  onItem: { top: 14, right: 10 },
});
