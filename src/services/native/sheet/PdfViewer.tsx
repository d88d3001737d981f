import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../../sheet';
import { resolvePath } from '../privateDirectory';

export function PdfViewer({ path, pageNumber, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri: `file://${resolvePath(path)}` }}
      page={pageNumber ?? 1}
      singlePage={pageNumber !== undefined}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator />}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
