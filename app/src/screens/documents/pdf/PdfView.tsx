import { type ReactElement, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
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
  const pageNumberRef = useRef(1);
  // Any prop change loads the file again, on iOS at the `page` prop. So these follow neither a pinch nor a scroll,
  // and change together.
  const [{ scale, page }, setViewport] = useState({ scale: 1, page: 1 });

  function handlePageChange(pageNumber: number): void {
    pageNumberRef.current = pageNumber;
    listeners.onPageChange(pageNumber);
  }

  function handleLoad(pageCount: number): void {
    listeners.onLoad({
      pageCount,
      setZoom(zoom) {
        setViewport((previous) => ({
          // After a pinch, the prop must change even to return to its previous value.
          scale: zoom === previous.scale ? zoom + SCALE_EPSILON : zoom,
          page: pageNumberRef.current,
        }));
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
      page={page}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      spacing={SPACE.sm}
      renderActivityIndicator={() => <View />}
      onLoadProgress={listeners.onProgress}
      onLoadComplete={handleLoad}
      onPageChanged={handlePageChange}
      onScaleChanged={listeners.onZoomChange}
      onError={(error) => listeners.onError(classifyError(error, uri))}
      style={styles.pdf}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // On iOS a color that followed the theme would load the file again and lose the page.
  pdf: { flex: 1, backgroundColor: Platform.OS === 'ios' ? 'transparent' : colors.border },
}));
