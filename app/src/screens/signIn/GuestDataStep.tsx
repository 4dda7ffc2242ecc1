import type { ReactElement } from 'react';
import { Button, Card, ListRow } from '../../components';
import { adoptGuestData, describeGuestData } from '../../state/createPerUserStore';
import { SignInLayout } from './SignInLayout';

/** Offers the user who just signed in what was saved on this device while signed out. */
export function GuestDataStep({ onDone }: { onDone: () => void }): ReactElement {
  function acceptOffer(): void {
    adoptGuestData();
    onDone();
  }

  return (
    <SignInLayout
      title="Are these yours?"
      description="They were saved on this device while nobody was signed in. If you leave them, they show only when you're signed out."
      actions={
        <>
          <Button label="Keep as mine" onPress={acceptOffer} />
          <Button variant="outline" label="Not mine" onPress={onDone} />
        </>
      }
      onBack={onDone}
    >
      <Card divided>
        {describeGuestData().map((description) => (
          <ListRow key={description} icon="history" title={description} />
        ))}
      </Card>
    </SignInLayout>
  );
}
