import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { VAN } from '../dev/portal';
import Themed from '../src/components/layout/Themed';
import LivePanel from '../src/components/panels/LivePanel';
import { RuntimeContext } from '../src/hooks/useRuntime';
import { happen, pass, startPhone } from './phone';

/** Half of a 320 pt phone. */
const NARROWEST_PANEL = 138;

/**
 * One panel of the van on the screen, alone. The phone gains `send(value)` for
 * the panel's reading, and `swapFor(panel)`, which is what a recycling list does.
 */
export async function showPanel(panel, options) {
  const phone = await startPhone({ panels: [panel], ...options });
  const { runtime } = phone;
  const treeOf = shown => (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <Themed>
            <NavigationContainer>
              <LivePanel
                panel={shown}
                width={NARROWEST_PANEL}
                onPress={() => {}}
              />
            </NavigationContainer>
          </Themed>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );

  render(treeOf(panel));
  await pass();
  return {
    ...phone,
    async send(value) {
      await happen(() =>
        phone.portal.setValue(VAN.siteId, panel.readingId, value),
      );
      await pass();
    },
    swapFor: other => screen.rerender(treeOf(other)),
  };
}
