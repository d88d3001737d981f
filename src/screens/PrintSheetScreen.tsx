import type { ReactElement } from 'react';
import { BoardChecklist } from '../components/prepare/BoardChecklist';
import { SheetCard } from '../components/prepare/SheetCard';
import { Button, Checkbox, ListCard, Screen, Text } from '../components/ui';
import { getNextStep } from '../domain/nextStep';
import { hasRecordedPasses } from '../domain/scanSession';
import { useOrder, useOrderId, useScanSession } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { boardPreparedChanged, selectIsBoardPrepared } from '../store/preparationSlice';

export function PrintSheetScreen({
  navigation,
}: ScreenProps<'PrintSheet'>): ReactElement {
  const { playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const orderId = useOrderId();
  const { data: order } = useOrder();
  const session = useScanSession();
  const isBoardPrepared = useAppSelector((state) =>
    selectIsBoardPrepared(state, orderId)
  );
  // A re-scan replaces an existing scan, so it starts from Order Home, which asks first.
  const isScanNext =
    order !== undefined &&
    !hasRecordedPasses(session) &&
    getNextStep({ order, session, isBoardPrepared: true }, Date.now()) === 'start_scan';

  function setBoardPrepared(isPrepared: boolean): void {
    playHaptic('selection');
    dispatch(boardPreparedChanged({ orderId, isPrepared }));
  }

  return (
    <Screen
      title="Print your sheet"
      stepLabel={isScanNext ? 'Step 1 of 4' : undefined}
      onBack={navigation.goBack}
      footer={
        <>
          {isScanNext && !isBoardPrepared && (
            <Text variant="overlayCaption" color="textSecondary" align="center">
              Tick the box after the last step.
            </Text>
          )}
          {isScanNext ? (
            <Button
              label="Continue"
              isDisabled={!isBoardPrepared}
              onPress={() => navigation.navigate('ScanSubject')}
            />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )}
        </>
      }
    >
      <SheetCard />
      <BoardChecklist />
      <ListCard>
        <Checkbox
          label="I've prepared the board"
          isChecked={isBoardPrepared}
          onChange={setBoardPrepared}
        />
      </ListCard>
    </Screen>
  );
}
