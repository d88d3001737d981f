import type { ReactElement } from 'react';

export function UploadProgressCard(_props: { onPress(): void }): ReactElement | null {
  return null;
}
