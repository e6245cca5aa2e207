import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_PHONE_WIDTH = 480;
const DESKTOP_FRAME = { width: 390, height: 844 };
const MIN_NOTCHED_HEIGHT = 700;

// Makes the browser's controls behave like a phone's.
const PREVIEW_CSS = `
  body { background: #8d8379; }
  #root { align-items: center; justify-content: center; }
  #phone { background: var(--app-background); overflow: clip; user-select: none; }
  * { scrollbar-width: none; scroll-snap-stop: always; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  div:has(> input[role='switch']) { width: 50px !important; height: 30px !important; }
  div:has(> input[role='switch']) > div:nth-child(1) { height: 100%; border-radius: 15px !important; }
  div:has(> input[role='switch']) > div:nth-child(2) {
    width: 24px !important; height: 24px !important; margin-left: 3px !important; top: 3px; background: #fff8f0 !important;
  }
  div:has(> input[role='switch']:checked) > div:nth-child(2) { margin-left: -27px !important; }
  [role='slider'] > div:nth-child(odd) { height: 6px !important; border-radius: 3px !important; }
`;

const LONG_PRESS_MS = 450;

/** A browser clicks whatever is under the finger after a long press, such as the sheet it opened. */
function suppressClickAfterLongPress(): () => void {
  const controller = new AbortController();
  const options = { capture: true, passive: false, signal: controller.signal };
  let startTime = 0;
  addEventListener('touchstart', (event) => (startTime = event.timeStamp), options);
  addEventListener(
    'touchend',
    (event) => {
      if (event.cancelable && event.timeStamp - startTime > LONG_PRESS_MS) event.preventDefault();
    },
    options,
  );
  return () => controller.abort();
}

/** Gives the app the size and safe-area insets of a phone. */
export function PhoneFrame({ children }: { children?: ReactNode }) {
  useEffect(() => suppressClickAfterLongPress(), []);
  const viewport = useWindowDimensions();
  const isDesktop = viewport.width > MAX_PHONE_WIDTH;
  const width = isDesktop ? DESKTOP_FRAME.width : viewport.width;
  const height = isDesktop ? Math.min(DESKTOP_FRAME.height, viewport.height) : viewport.height;
  const insets = height >= MIN_NOTCHED_HEIGHT ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={{ ...insets, left: 0, right: 0 }}>
        <style>{PREVIEW_CSS}</style>
        <View id="phone" style={{ width, height, borderRadius: isDesktop ? 44 : 0 }}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
