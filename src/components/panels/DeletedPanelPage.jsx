import { useNavigation } from '@react-navigation/native';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import Page from '../layout/Page';
import PageScroll from '../layout/PageScroll';

/** What a screen about one panel shows once that panel is gone. */
export default function DeletedPanelPage({ title, icon, message }) {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      <PageScroll>
        <EmptyState
          icon={icon}
          title="This panel was deleted"
          message={message}
        >
          <ActionButton onPress={() => navigation.popTo('Dashboard')}>
            Open the dashboard
          </ActionButton>
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
