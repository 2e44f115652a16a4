import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import SearchField from '../../components/common/SearchField';
import VirtualList from '../../components/common/VirtualList';
import InstallationRow from '../../components/connect/InstallationRow';
import Page from '../../components/layout/Page';
import { GAP } from '../../config/layout';
import { useInstallations } from '../../hooks/connect/useInstallations';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import { useNow } from '../../hooks/useNow';
import { matcherFor, searchable } from '../../utils/search';

export default function InstallationPickerScreen({ navigation }) {
  const { installations, activeId, choose, error, isFetching, refetch } =
    useInstallations();
  const email = useSelector(state => state.connection.email);
  const [query, setQuery] = useState('');
  const padding = usePagePadding();
  const now = useNow();
  const matches = matcherFor(query);
  const hasAny = installations.length > 0;

  function open(id) {
    if (id === activeId) {
      navigation.popTo('Dashboard');
    } else {
      choose(id);
    }
  }

  return (
    <Page
      title="Choose an installation"
      subtitle={email}
      control={
        hasAny && (
          <SearchField
            label="Search installations"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <VirtualList
        data={installations.filter(({ name }) => matches(searchable(name)))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <InstallationRow
            installation={item}
            isActive={item.id === activeId}
            now={now}
            onPress={() => open(item.id)}
          />
        )}
        ListHeaderComponent={
          error && (
            <View style={styles.problem}>
              <Notice
                tone="warning"
                action="Try again"
                onAction={() => refetch()}
              >
                {error.message}
              </Notice>
            </View>
          )
        }
        ListEmptyComponent={
          hasAny ? (
            <EmptyState
              icon="magnify"
              title="No match"
              message="No installation has that name. Try fewer letters."
            />
          ) : (
            <EmptyState
              icon="home-search-outline"
              title="This account has no installations"
              message="Add one in the VRM portal, or ask its owner to invite this e-mail address."
            >
              <ActionButton loading={isFetching} onPress={() => refetch()}>
                Check again
              </ActionButton>
            </EmptyState>
          )
        }
        ListFooterComponent={
          <ActionButton
            mode="text"
            onPress={() => navigation.navigate('Connect')}
          >
            Use another account
          </ActionButton>
        }
        refreshing={isFetching}
        onRefresh={refetch}
        contentContainerStyle={padding}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  problem: { paddingBottom: GAP },
});
