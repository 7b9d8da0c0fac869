import { darkColors, fontFamilies, shadows } from '@/constants/theme';
import type { CallParty } from '@/lib/device/system-call-screen';

import { FakeSystemCallScreen } from './fakes/fake-system-call-screen';

const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 1000; display: flex; gap: 8px;
  align-items: center; padding: 16px; border-radius: 16px; font: 15px ${fontFamilies.semibold};
  background: ${darkColors.surfaceVariant}; color: ${darkColors.onSurface};
  box-shadow: ${shadows.floating.boxShadow}`;
const BUTTON_STYLE = `height: 44px; padding: 0 14px; border: 0; border-radius: 22px; font: inherit;
  cursor: pointer; color: ${darkColors.onPrimary}`;

function createElement(tagName: string, style: string, text = ''): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

/** Draws an incoming call above the app and outside its component tree, as a phone does. */
class BrowserCallScreen extends FakeSystemCallScreen {
  showIncomingCall(party: CallParty) {
    super.showIncomingCall(party);
    const banner = createElement('div', BANNER_STYLE);
    Object.assign(banner, { id: party.callId, role: 'alertdialog', ariaLabel: 'Incoming call' });

    const createButton = (label: string, fill: string, type: 'answer' | 'end') => {
      const button = createElement('button', `${BUTTON_STYLE}; background: ${fill}`, label);
      button.addEventListener('click', () => {
        banner.remove();
        this.emitEvent({ type, callId: party.callId });
      });
      return button;
    };
    banner.append(
      createElement('span', 'flex: 1', party.name),
      createButton('Decline', darkColors.negativeFill, 'end'),
      createButton('Answer', darkColors.positiveFill, 'answer'),
    );
    document.body.append(banner);
  }

  endCall(callId: string) {
    super.endCall(callId);
    document.getElementById(callId)?.remove();
  }
}

export const systemCallScreen = new BrowserCallScreen();

// In the JavaScript console, set systemCallScreen.permission to see a denied state.
Object.assign(globalThis, { systemCallScreen });
