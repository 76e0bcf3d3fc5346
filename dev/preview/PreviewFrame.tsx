import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppFonts } from '../../hooks/use-app-fonts';
import { floatingShadow, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { DevPanel } from '../panel/DevPanel';
import type { PreviewTools } from './preview-tools';

const POLL_INTERVAL_MS = 200;

/** An iframe gives the app a phone-sized window of its own, which its sheets and dialogs fill. */
export function PreviewFrame(): ReactElement {
  const styles = useStyles();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [tools, setTools] = useState<PreviewTools>();
  const areFontsSettled = useAppFonts();

  // The frame creates new tools each time it reloads.
  useEffect(() => {
    const timer = setInterval(
      () => setTools(frameRef.current?.contentWindow?.hourwick),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe
          ref={frameRef}
          title="Hourwick"
          src={location.href}
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <View style={styles.panel}>
        {tools && areFontsSettled && <DevPanel tools={tools} notifier={tools.notifier} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xxxl,
    padding: space.xxl,
    backgroundColor: colors.background,
  },
  phone: {
    width: 402,
    maxHeight: 856,
    borderRadius: 40,
    borderWidth: 6,
    borderColor: colors.toast,
    overflow: 'hidden',
    boxShadow: floatingShadow,
  },
  panel: { width: 420 },
}));
