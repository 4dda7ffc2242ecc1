import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Dialog, DialogActions } from '../Dialog';

export function DiscardDialog({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }): ReactElement {
  return (
    <Dialog title="Discard your changes?" onClose={onKeep}>
      <p>They have not been saved.</p>
      <DialogActions>
        <Button onClick={onKeep}>Keep editing</Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </DialogActions>
    </Dialog>
  );
}
