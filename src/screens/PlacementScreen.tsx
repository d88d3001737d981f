import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ConfirmedPlacementView } from '../components/placement/ConfirmedPlacementView';
import { PlacementEditor } from '../components/placement/PlacementEditor';
import { SceneChip } from '../components/placement/SceneChip';
import { SceneViewer } from '../components/placement/SceneViewer';
import type { ShapeProblem } from '../components/placement/shapeMessages';
import { LoadingShape, MissingShape } from '../components/placement/ShapePlaceholder';
import { ShapeProblemView } from '../components/placement/ShapeProblemView';
import { ViewControl } from '../components/placement/ViewControl';
import { Screen, Skeleton } from '../components/ui';
import { isScanAllowed, type Order } from '../domain/order';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOrder } from '../hooks/useOrder';
import { usePlacementState } from '../hooks/usePlacementState';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services';

interface OrderPlacementProps {
  order: Order;
  onBack(): void;
}

function OrderPlacement({ order, onBack }: OrderPlacementProps): ReactElement {
  const { crashReporter } = useServices();
  const { shape, placement, isFetching, refetch } = usePlacementState(order);
  const isOnline = useIsOnline();
  // The cached placement may predate a reopening, so the order decides.
  const isLocked = order.placementLocked && !order.cancelledAt;
  const confirmed = isLocked && placement?.confirmedAt ? placement : null;

  function renderProblem(problem: ShapeProblem, onRetry: () => void): ReactElement {
    return confirmed ? (
      <ConfirmedPlacementView order={order} pose={confirmed} onBack={onBack}>
        <MissingShape problem={problem} onRetry={onRetry} />
      </ConfirmedPlacementView>
    ) : (
      <ShapeProblemView
        problem={problem}
        isRetrying={isFetching}
        onRetry={onRetry}
        onBack={onBack}
      />
    );
  }

  if (order.cancelledAt) {
    return renderProblem('cancelled', refetch);
  }
  if (shape.status === 'loading') {
    return confirmed ? (
      <ConfirmedPlacementView order={order} pose={confirmed} onBack={onBack}>
        <LoadingShape />
      </ConfirmedPlacementView>
    ) : (
      <Screen
        title={order.placementLocked ? 'Your placement' : 'Place your rest'}
        onBack={onBack}
      >
        <LoadingShape />
        <Skeleton label="Loading the controls" blockHeights={[224]} />
      </Screen>
    );
  }
  if (shape.status !== 'ready') {
    return renderProblem(
      shape.status === 'failed' && !isOnline ? 'offline' : shape.status,
      refetch
    );
  }

  return (
    <ErrorBoundary
      key={shape.meshId}
      onError={(error) => crashReporter.captureError(error)}
      fallbackRender={({ resetErrorBoundary }) =>
        renderProblem('graphics_failed', () => resetErrorBoundary())
      }
    >
      {confirmed ? (
        <ConfirmedPlacementView
          order={order}
          pose={confirmed}
          onBack={onBack}
          viewControl={<ViewControl camera={shape.scene.cameraController} />}
        >
          <SceneViewer scene={shape.scene} pose={confirmed}>
            <SceneChip icon={Rotate3d} label="Drag to look around" />
          </SceneViewer>
        </ConfirmedPlacementView>
      ) : (
        <PlacementEditor
          meshId={shape.meshId}
          scene={shape.scene}
          reopenedPlacement={placement}
          onBack={onBack}
        />
      )}
    </ErrorBoundary>
  );
}

export function PlacementScreen({
  navigation,
}: ScreenProps<'Placement'>): ReactElement | null {
  // Order Home links here only once it has the order. It is undefined again on sign-out.
  const { data: order } = useOrder();
  const needsNewScan = order !== undefined && isScanAllowed(order);

  // Order Home gives the reason and the next step.
  useEffect(() => {
    if (needsNewScan) {
      navigation.popToTop();
    }
  }, [navigation, needsNewScan]);

  return order ? <OrderPlacement order={order} onBack={navigation.goBack} /> : null;
}
