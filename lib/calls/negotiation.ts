import type { PeerConnection } from '@/lib/device/web-rtc';

const GATHERING_TIMEOUT_MS = 1000;

/** After the timeout, the description holds the candidates that have been gathered so far. */
function waitForIceCandidates(peerConnection: PeerConnection): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, GATHERING_TIMEOUT_MS);
    function resolveIfComplete() {
      if (peerConnection.iceGatheringState !== 'complete') return;
      clearTimeout(timer);
      resolve();
    }
    peerConnection.addEventListener('icegatheringstatechange', resolveIfComplete);
    resolveIfComplete();
  });
}

async function createLocalSdp(
  peerConnection: PeerConnection,
  type: 'offer' | 'answer',
): Promise<string> {
  const { sdp = '' } = await (type === 'offer'
    ? peerConnection.createOffer()
    : peerConnection.createAnswer());
  await peerConnection.setLocalDescription({ type, sdp });
  await waitForIceCandidates(peerConnection);
  return peerConnection.localDescription?.sdp ?? sdp;
}

/** Return an offer that includes its ICE candidates. */
export function createOfferSdp(peerConnection: PeerConnection): Promise<string> {
  return createLocalSdp(peerConnection, 'offer');
}

/** Return an answer to `offerSdp` that includes its ICE candidates. */
export async function createAnswerSdp(
  peerConnection: PeerConnection,
  offerSdp: string,
): Promise<string> {
  await peerConnection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
  return createLocalSdp(peerConnection, 'answer');
}
