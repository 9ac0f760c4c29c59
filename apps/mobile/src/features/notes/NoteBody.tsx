import type { Block } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useEm } from '@/components';
import { typography } from '@/theme';
import { noteHtml } from './note-html';
import { usePictureData } from './use-picture-data';

const REPORT_HEIGHT = `
  new ResizeObserver(() => window.ReactNativeWebView.postMessage(String(document.body.offsetHeight)))
    .observe(document.body);
  true;
`;

/** A note as a page that is as tall as its content, and leads nowhere. */
export function NoteBody({ body }: { body: Block[] }): ReactNode {
  const [height, setHeight] = useState<number>(typography.reading.lineHeight);
  const html = noteHtml(body, useEm('reading'), usePictureData(body));
  return (
    <View style={{ height }}>
      <WebView
        testID="note"
        source={{ html }}
        // An address outside this list would open in the browser, without asking the check below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        injectedJavaScript={REPORT_HEIGHT}
        onMessage={({ nativeEvent }) => setHeight(Number(nativeEvent.data))}
        scrollEnabled={false}
        dataDetectorTypes={['none']}
        // The page's own font size already follows the phone's setting.
        textZoom={100}
      />
    </View>
  );
}
