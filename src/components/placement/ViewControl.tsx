import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { ButtonRowControl } from './ButtonRowControl';
import type { CameraController } from './scene/CameraController';

/** Equivalent to a drag of this many points. */
const ORBIT_STEP = 45;
const ZOOM_STEP = 1.25;

/** The button equivalent of orbiting and pinching. */
export function ViewControl({ camera }: { camera: CameraController }): ReactElement {
  return (
    <ButtonRowControl
      title="Look around"
      help="Drag beside the rest, or pinch to zoom"
      buttons={[
        {
          icon: ChevronsLeft,
          label: 'Turn the view left',
          onPress: () => camera.orbitBy(-ORBIT_STEP, 0),
        },
        {
          icon: ChevronsRight,
          label: 'Turn the view right',
          onPress: () => camera.orbitBy(ORBIT_STEP, 0),
        },
        { icon: ZoomOut, label: 'Zoom out', onPress: () => camera.zoomBy(1 / ZOOM_STEP) },
        { icon: ZoomIn, label: 'Zoom in', onPress: () => camera.zoomBy(ZOOM_STEP) },
      ]}
    />
  );
}
