import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import type { PdfFailure, PdfViewProps } from './pdfViewProps';
import { MAX_ZOOM, MIN_ZOOM } from './zoomLevels';

const FIT_WIDTH_POLICY = 0;
const SCALE_EPSILON = 0.001;

/** react-native-pdf reports a download's and a parser's errors alike, with only a message. */
function classifyError({ message }: Error, uri: string): PdfFailure {
  if (/password/i.test(message)) return 'password';
  const isParseError = /load pdf failed|cannot create document|PDF format|corrupt/i.test(message);
  return isParseError || uri.startsWith('file:') ? 'corrupt' : 'download';
}

export function PdfView({ uri, listeners }: PdfViewProps): ReactElement {
  const styles = useStyles();
  const pdfRef = useRef<PdfRef>(null);
  // Does not follow a pinch, because Android loads the file again whenever a prop changes.
  const [scale, setScale] = useState(1);

  function handleLoad(pageCount: number): void {
    listeners.onLoad({
      pageCount,
      setZoom(zoom) {
        // After a pinch, the prop must change even to return to its previous value.
        setScale((previousScale) => (zoom === previousScale ? zoom + SCALE_EPSILON : zoom));
        // iOS sends no event for a scale that comes from the prop.
        listeners.onZoomChange(zoom);
      },
      showPage: (pageNumber) => pdfRef.current?.setPage(pageNumber),
    });
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      scale={scale}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      spacing={SPACE.sm}
      renderActivityIndicator={() => <View />}
      onLoadProgress={listeners.onProgress}
      onLoadComplete={handleLoad}
      onPageChanged={listeners.onPageChange}
      onScaleChanged={listeners.onZoomChange}
      onError={(error) => listeners.onError(classifyError(error, uri))}
      style={styles.pdf}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({ pdf: { flex: 1, backgroundColor: colors.border } }));
