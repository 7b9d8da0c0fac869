import { act, renderAsync } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { getServices } from '@/lib/device/services';

import { applyRenderOptions, type RenderOptions } from './render-with-providers';

// The tab navigator updates its state from a 32 ms timer after it mounts.
const TAB_MOUNT_DELAY_MS = 50;

/** Render the whole app with its real navigators. */
export async function renderApp(options: RenderOptions = {}): Promise<void> {
  applyRenderOptions(options);
  await renderAsync(<AppRoot services={getServices()} />);
  await act(() => jest.advanceTimersByTimeAsync(TAB_MOUNT_DELAY_MS));
}
