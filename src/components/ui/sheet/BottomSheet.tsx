import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';

import { registerOpenSheet } from './openSheets';
import { SheetPanel, type SheetContent } from './SheetPanel';

type BottomSheetProps = SheetContent & {
  visible: boolean;
  /** Requests closing: from the close button, the backdrop, a drag or Android's back button. */
  onClose: () => void;
};

/** A modal sheet. Keep it mounted and toggle `visible`; its children mount only while it shows. */
export function BottomSheet(sheetProps: BottomSheetProps): ReactElement | null {
  const [isPresented, setIsPresented] = useState(sheetProps.visible);
  // As a key, it gives a new Modal to a sheet that was reopened during its dismissal.
  const [dismissalCount, setDismissalCount] = useState(0);
  if (sheetProps.visible && !isPresented) setIsPresented(true);

  function handleDismiss(): void {
    setIsPresented(false);
    setDismissalCount(dismissalCount + 1);
  }

  if (!isPresented) return null;
  return <SheetModal key={dismissalCount} {...sheetProps} onDismiss={handleDismiss} />;
}

type SheetModalProps = BottomSheetProps & { onDismiss: () => void };

function SheetModal({ onDismiss, ...panelProps }: SheetModalProps): ReactElement {
  const [hasExited, setHasExited] = useState(false);
  const handleExited = useCallback(() => setHasExited(true), []);

  const requestClose = useEffectEvent(panelProps.onClose);
  useEffect(() => registerOpenSheet(() => requestClose()), []);

  // Only iOS dismisses a Modal asynchronously and reports it through onDismiss.
  const reportsDismissal = Platform.OS === 'ios';
  const reportDismissal = useEffectEvent(onDismiss);
  useEffect(() => {
    if (hasExited && !reportsDismissal) reportDismissal();
  }, [hasExited, reportsDismissal]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!hasExited}
      onRequestClose={() => panelProps.onClose()}
      onDismiss={reportsDismissal ? onDismiss : undefined}
    >
      <SheetPanel {...panelProps} onExited={handleExited} />
    </Modal>
  );
}
