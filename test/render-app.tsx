import { renderAsync } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { getServices } from '@/lib/device/services';

import { applyRenderOptions, type RenderOptions } from './render-with-providers';

/** Render the whole app with its real navigators. */
export async function renderApp(options: RenderOptions = {}): Promise<void> {
  applyRenderOptions(options);
  await renderAsync(<AppRoot services={getServices()} />);
}
